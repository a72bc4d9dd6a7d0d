import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { expect, test } from 'vitest';

const SCRIPT_PATH = fileURLToPath(new URL('run.ts', import.meta.url));
const EGGS_LINE = JSON.stringify({ locale: 'es', text: '2 eggs' });

async function runMealCommand(input) {
  const { stdout, exitCode } = await execa(process.execPath, ['--import', 'tsx', SCRIPT_PATH, 'meal'], {
    input,
    lines: true,
    reject: false,
  });
  return { rows: stdout.map((line) => JSON.parse(line)), exitCode };
}

test('the meal command reads a file with a byte order mark, CRLF and an empty line', async () => {
  const item = {
    food: 'Huevo',
    qty: 2,
    unit: 'piezas grandes',
    grams: 100,
    kcal: 143,
    proteinG: 12.6,
    carbsG: 0.7,
    fatG: 9.5,
  };
  expect(await runMealCommand(`\uFEFF${EGGS_LINE}\r\n\r\n`)).toEqual({
    rows: [{ items: [item] }],
    exitCode: 0,
  });
});

test('an invalid row gets an error line, and later rows still run', async () => {
  expect(await runMealCommand(`{"locale":"es"}\n${EGGS_LINE}`)).toMatchObject({
    rows: [{ error: expect.stringContaining('Line 1: text') }, { items: [{ food: 'Huevo' }] }],
    exitCode: 1,
  });
});
