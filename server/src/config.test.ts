import { expect, test } from 'vitest';
import { parseConfig } from './config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://triada@localhost/triada',
  DATA_DIRECTORY: 'data',
  PUBLIC_URL: 'https://triada.example',
  TOKEN_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hola@triada.example',
  OPERATOR_NAME: 'Luna',
  OPERATOR_ADDRESS: 'Calle 5',
  SUPPORT_EMAIL: 'luna@triada.example',
};

test.each(Object.keys(REQUIRED_SETTINGS))('%s has no default', (name) => {
  expect(() => parseConfig({})).toThrow(`${name}: Required`);
});

test('a short TOKEN_SECRET is rejected', () => {
  expect(() => parseConfig({ TOKEN_SECRET: 'short' })).toThrow(/TOKEN_SECRET: .*>=32 characters/);
});

test.each(['HOST', 'PORT', 'METRICS_PORT', 'AI_URL', 'LOG_LEVEL'])('an empty %s counts as unset', (name) => {
  expect(parseConfig({ ...REQUIRED_SETTINGS, [name]: '' })).toEqual(parseConfig(REQUIRED_SETTINGS));
});

test('TRUSTED_PROXIES=none trusts no proxy', () => {
  expect(parseConfig({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES: 'none' }).TRUSTED_PROXIES).toEqual([]);
});

test('an unescaped password in DATABASE_URL is reported without its value', () => {
  expect(() =>
    parseConfig({ ...REQUIRED_SETTINGS, DATABASE_URL: 'postgres://triada:pass/word@localhost/triada' }),
  ).toThrow(
    new Error(
      'Invalid configuration:\n  DATABASE_URL: Expected a postgres:// URL, with its password percent-encoded',
    ),
  );
});

test('DATABASE_URL can name a Unix socket', () => {
  const DATABASE_URL = 'postgres://triada@/triada?host=/run/postgresql';
  expect(parseConfig({ ...REQUIRED_SETTINGS, DATABASE_URL })).toMatchObject({ DATABASE_URL });
});
