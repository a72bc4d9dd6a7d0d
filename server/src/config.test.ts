import { expect, test } from 'vitest';
import { parseConfig } from './config';

test.each(['DATABASE_URL', 'TOKEN_SECRET', 'SMTP_URL', 'MAIL_FROM'])('%s has no default', (name) => {
  expect(() => parseConfig({})).toThrow(name);
});

test('a short TOKEN_SECRET is rejected', () => {
  expect(() => parseConfig({ TOKEN_SECRET: 'short' })).toThrow(/>=32 characters\s+→ at TOKEN_SECRET/);
});
