import { expect, test } from 'vitest';
import { getGreetingName } from './greeting-name';

test.each([
  ['Rosa Medina', 'Rosa'],
  ['Ana (vecina)', 'Ana'],
  ['Doña Rosa Medina', 'Doña Rosa'],
  ['Ma. Guadalupe Hernández', 'Ma. Guadalupe'],
  ['Mrs. Walker', 'Mrs. Walker'],
])('the greeting name of %j is %j', (fullName, expected) => {
  expect(getGreetingName(fullName)).toBe(expected);
});
