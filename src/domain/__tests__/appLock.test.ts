import { hasBackgroundTimedOut } from '../appLock';

const START = { epochMs: 0, monotonicMs: 0 };

it.each([
  ['just under five minutes', false, { epochMs: 299_999, monotonicMs: 299_999 }],
  ['five minutes', true, { epochMs: 300_000, monotonicMs: 300_000 }],
  ['five minutes of device sleep', true, { epochMs: 300_000, monotonicMs: 1000 }],
  ['five minutes with the clock set back', true, { epochMs: 1000, monotonicMs: 300_000 }],
  ['the clock is set before the start', true, { epochMs: -1, monotonicMs: 1000 }],
])('hasBackgroundTimedOut after %s is %s', (_description, expected, end) => {
  expect(hasBackgroundTimedOut(START, end)).toBe(expected);
});
