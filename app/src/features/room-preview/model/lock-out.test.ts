import { HOUR, MINUTE } from '@hereabouts/contract';
import { lockEnd } from './lock-out';

const NOW = Date.UTC(2027, 0, 6, 12);
const iso = (instant) => new Date(instant).toISOString();

test.each([-HOUR, 0, HOUR])('a lock just earned lasts 10 minutes on a device whose clock is %d ms out', (skew) => {
  const until = iso(NOW + 10 * MINUTE);
  const heard = { until, retryAfter: 600, at: NOW + skew };
  expect(lockEnd({ lockedUntil: null, readAt: heard.at - MINUTE }, heard)).toBe(heard.at + 10 * MINUTE);
  expect(lockEnd({ lockedUntil: until, readAt: heard.at + MINUTE }, heard)).toBe(heard.at + 10 * MINUTE);
});

test('after a restart the lock comes from the room, and is never shown as over 10 minutes', () => {
  expect(lockEnd({ lockedUntil: iso(NOW + 4 * MINUTE), readAt: NOW }, null)).toBe(NOW + 4 * MINUTE);
  expect(lockEnd({ lockedUntil: iso(NOW + HOUR), readAt: NOW }, null)).toBe(NOW + 10 * MINUTE);
});

test('a later read that shows no lock ends it', () => {
  const heard = { until: iso(NOW + 10 * MINUTE), retryAfter: 600, at: NOW };
  expect(lockEnd({ lockedUntil: null, readAt: NOW + 1 }, heard)).toBeNull();
});
