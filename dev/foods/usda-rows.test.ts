import { findFood } from '@triada/domain/foods/foods';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findMismatches, readUsdaRows } from './usda-rows';

const HEADER = 'source_id,description,kcal,protein_g,fat_g,carbohydrate_g\n';

async function verifyEgg(csvRow) {
  const directory = await mkdtemp(path.join(tmpdir(), 'usda-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'fndds_foods.csv'), HEADER);
  await writeFile(path.join(directory, 'sr28_foods.csv'), HEADER + csvRow);
  return findMismatches([findFood('egg')], await readUsdaRows(directory));
}

describe('findMismatches', () => {
  it('accepts figures that equal the cited row', async () => {
    expect(await verifyEgg('01123,"Egg, whole",143,12.56,9.51,0.72')).toEqual([]);
  });

  it('reports a figure that differs from the cited row', async () => {
    expect(await verifyEgg('01123,"Egg, whole",150,12.56,9.51,0.72')).toEqual([
      expect.stringContaining('sr28 01123 has {"kcal":150'),
    ]);
  });

  it('reports a source id that does not exist', async () => {
    expect(await verifyEgg('')).toEqual(['egg: sr28 01123 does not exist']);
  });
});
