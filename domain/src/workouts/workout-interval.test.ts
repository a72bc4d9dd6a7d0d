import { expect, test } from 'vitest';
import { isSameSession } from './workout-interval';

const buildInterval = (activity, time, minutes) => ({
  activity,
  startedAt: `2027-03-10T${time}:00Z`,
  minutes,
});

test.each([
  ['weights', '18:01', 43, true],
  ['hiit', '18:01', 43, true],
  ['weights', '17:40', 45, true],
  ['weights', '18:40', 45, false],
  ['weights', '18:45', 45, false],
  ['running', '18:01', 43, false],
])(
  'weights at 18:00 for 45 min and %s at %s for %i min are one session: %s',
  (activity, time, minutes, expected) => {
    const [first, second] = [buildInterval('weights', '18:00', 45), buildInterval(activity, time, minutes)];
    expect([isSameSession(first, second), isSameSession(second, first)]).toEqual([expected, expected]);
  },
);
