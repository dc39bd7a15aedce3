import { countCall, RATE_LIMITS } from '../../../functions/src/rateLimits';

const { maxCalls, windowMs } = RATE_LIMITS.verify;
const startedAt = Date.UTC(2027, 1, 1);
const fullWindow = { startedAt, callCount: maxCalls };

test('the first call opens a window', () => {
  expect(countCall('verify', undefined, startedAt)).toEqual({ startedAt, callCount: 1 });
});

test('a later call does not extend the window', () => {
  const window = { startedAt, callCount: maxCalls - 1 };
  expect(countCall('verify', window, startedAt + 1000)).toEqual(fullWindow);
});

test('a full window refuses a call and says when it ends', () => {
  expect(() => countCall('verify', fullWindow, startedAt + windowMs - 1)).toThrow(
    expect.objectContaining({ reason: 'rate_limited', retryAt: startedAt + windowMs }),
  );
});

test.each([
  ['at retryAt', startedAt + windowMs],
  ['after the clock moves back', startedAt - windowMs],
])('a call %s opens a new window', (_, now) => {
  expect(countCall('verify', fullWindow, now)).toEqual({ startedAt: now, callCount: 1 });
});
