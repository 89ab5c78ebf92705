import type { Clock } from '../../src/platform/platform';

export type ManualClock = Clock & {
  /** Changes the phone's clock, as its owner can. Monotonic time does not move. */
  setTime(time: string | Date): void;
  /** Moves the phone's clock and monotonic time together. */
  advanceTime(durationMs: number): void;
};

/** A time without an offset, such as `2027-01-08T06:30`, is local. */
export function createManualClock(initialTime: string | Date): ManualClock {
  let epochMs = new Date(initialTime).getTime();
  let monotonicMs = 0;
  return {
    getCurrentTime: () => new Date(epochMs),
    getMonotonicMs: () => monotonicMs,
    setTime(time) {
      epochMs = new Date(time).getTime();
    },
    advanceTime(durationMs) {
      epochMs += durationMs;
      monotonicMs += durationMs;
    },
  };
}
