import { expect, test } from 'vitest';
import { getGreetingName } from './greeting-name';

test.each([
  ['Rosa Medina', 'Rosa'],
  ['Ana (vecina)', 'Ana'],
  ['Doña Rosa Medina', 'Doña Rosa'],
  ['Mrs. Walker', 'Mrs. Walker'],
])('a message greets %j as %j', (fullName, expected) => {
  expect(getGreetingName(fullName)).toBe(expected);
});
