import { expect, test } from 'vitest';
import { openKeyValueStore } from '../../db/key-value-store';
import { findCachedRestrictions, getStatedRestrictions } from './stated-restrictions';

const KEY = { routineText: 'soy alergica al kiwi', locale: 'es', buildVersion: '1.0.0+1' };

async function openPrimedStore() {
  const keyValues = await openKeyValueStore({ selectRows: () => [], executeStatement: () => undefined });
  getStatedRestrictions(keyValues, KEY);
  return keyValues;
}

test('the avoided foods survive serialization', async () => {
  const { avoidances } = findCachedRestrictions(await openPrimedStore(), KEY);
  expect(avoidances[0].foodIds).toContain('kiwi');
});

test.each([{ routineText: 'como de todo' }, { locale: 'en' }, { buildVersion: '1.0.0+2' }])(
  'the cache misses after the change %j',
  async (change) => {
    expect(findCachedRestrictions(await openPrimedStore(), { ...KEY, ...change })).toBeUndefined();
  },
);
