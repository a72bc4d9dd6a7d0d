import { expect, test } from 'vitest';
import { formatInstallReferrer, inviteCodeSchema } from './invite-code';

test.each([
  'abcd2345',
  ' ABCD 2345\n',
  'abcd-2345.',
  'https://triada.example/invite/abcd2345?lang=en',
  'Te invito: https://triada.example/invite/ABCD2345\nTu código es ABCD2345.',
  formatInstallReferrer('ABCD2345'),
])('%j is read as ABCD2345', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('ABCD2345');
});

test.each([
  '',
  'ABCD234',
  'ABCD23456',
  'ABCD2340',
  'ABCD234O',
  'ABCD2341',
  'ABCD234I',
  'utm_source=google-play&utm_medium=organic',
])('%j is not a code', (text) => {
  expect(inviteCodeSchema.safeParse(text).success).toBe(false);
});
