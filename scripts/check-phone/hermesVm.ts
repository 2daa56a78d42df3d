import type { Bundle } from './bundles';
import { execute, hermesProgram } from './tools';

const resultsPrefix = 'RESULTS ';

/** Runs a bundle of vm/entry.ts, and gives what its program returned. */
export async function runOnHermes({ path }: Bundle): Promise<Record<string, string>> {
  const hermes = hermesProgram('node_modules/hermes-engine-cli', 'hermes');
  const output = await execute(hermes, ['-O', '-w', path]);
  const line = output.split('\n').find((text) => text.startsWith(resultsPrefix));
  if (!line) throw new Error(`The program failed on Hermes:\n${output || 'It never finished.'}`);
  return JSON.parse(line.slice(resultsPrefix.length)) as Record<string, string>;
}
