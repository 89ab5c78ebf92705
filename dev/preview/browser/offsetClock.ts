import type { Clock } from '../../../src/platform/platform';

const STORAGE_KEY = 'clockOffsetMs';

/** Moves the app's clock to `time` for this browser tab. It keeps running from there. */
export function setClockTime(time: string): void {
  sessionStorage.setItem(STORAGE_KEY, String(new Date(time).getTime() - Date.now()));
}

export const offsetClock: Clock = {
  getCurrentTime: () => new Date(Date.now() + Number(sessionStorage.getItem(STORAGE_KEY))),
  // A phone's monotonic time continues across a relaunch, but performance.now() restarts on reload.
  getMonotonicMs: () => performance.timeOrigin + performance.now(),
};
