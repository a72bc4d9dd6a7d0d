import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import type { TryCommand } from './command';

const COMMANDS_DIRECTORY = new URL('commands/', import.meta.url);

function describeError(error: unknown): string {
  if (error instanceof z.ZodError)
    return error.issues.map((issue) => `${issue.path.join('.') || 'row'}: ${issue.message}`).join('; ');
  return error instanceof Error ? error.message : String(error);
}

const commandNames = readdirSync(COMMANDS_DIRECTORY)
  .filter((fileName) => !fileName.endsWith('.test.ts'))
  .map((fileName) => basename(fileName, '.ts'));
const [commandName = ''] = process.argv.slice(2);
if (!commandNames.includes(commandName)) {
  console.error(`Usage: npm run -s try -- ${commandNames.join('|')} < INPUT.jsonl`);
  process.exit(2);
}

const command = (await import(new URL(`${commandName}.ts`, COMMANDS_DIRECTORY).href)) as TryCommand;
let lineNumber = 0;
for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  lineNumber += 1;
  // `trim` also removes a byte order mark.
  const json = line.trim();
  if (json === '') continue;

  try {
    console.log(JSON.stringify(await command.processRow(JSON.parse(json))));
  } catch (error) {
    // An invalid row still gets an output line, so that input and output stay aligned.
    const message = `Line ${lineNumber}: ${describeError(error)}`;
    console.log(JSON.stringify({ error: message }));
    console.error(message);
    process.exitCode = 1;
  }
}
