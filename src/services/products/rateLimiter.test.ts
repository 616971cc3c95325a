import { createRateLimiter, type RequestPriority } from './rateLimiter';

function setUp() {
  const clock = { timeMs: Date.parse('2027-01-10T12:00:00Z') };
  const limiter = createRateLimiter(() => clock.timeMs);
  const countGrants = (priority: RequestPriority) =>
    Array.from({ length: 20 }).filter(() => limiter.acquireRequest(priority)).length;
  return { clock, limiter, countGrants };
}

test('allows 15 requests in each minute', () => {
  const { clock, countGrants } = setUp();

  expect(countGrants('foreground')).toBe(15);
  clock.timeMs += 60_000;
  expect(countGrants('foreground')).toBe(15);
});

test('background requests leave room for scans', () => {
  const { countGrants } = setUp();

  expect(countGrants('background')).toBe(8);
  expect(countGrants('foreground')).toBe(7);
});

test.each(['30', 'Sun, 10 Jan 2027 12:00:30 GMT'])('respects Retry-After: %s', (header) => {
  const { clock, limiter } = setUp();

  limiter.applyRetryAfter(header);

  clock.timeMs += 29_000;
  expect(limiter.acquireRequest('foreground')).toBe(false);
  clock.timeMs += 1_000;
  expect(limiter.acquireRequest('foreground')).toBe(true);
});
