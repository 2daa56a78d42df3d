import assert from 'node:assert/strict';
import { stat } from 'node:fs/promises';
import { relative, sep } from 'node:path';
import {
  execute,
  hermesProgram,
  outputFolder,
  type Platform,
  reactNative,
  readJson,
} from './tools';

export interface Bundle {
  path: string;
  /** The files in it, relative to the project. */
  sources: string[];
}

/** Bundles with the options that Gradle and Xcode give a release. */
export async function bundle(entry: string, platform: Platform, name: string): Promise<Bundle> {
  const path = `${outputFolder}/${name}.js`;
  await reactNative('bundle', {
    platform,
    'entry-file': entry,
    dev: 'false',
    minify: 'false',
    // Left to itself, Metro uses one of two cores.
    'max-workers': '2',
    'bundle-output': path,
    'sourcemap-output': `${path}.map`,
  });
  const { sources } = await readJson<{ sources: string[] }>(`${path}.map`);
  return { path, sources: sources.map((source) => relative('.', source).replaceAll(sep, '/')) };
}

export function checkNoTooling({ path, sources }: Bundle): string {
  assert(sources.includes('src/phone/ports.ts'), `${path}.map does not list the app's files`);
  const tooling = sources.filter((source) =>
    /^(dev|test|e2e|bench|scripts)\/|^src\/.*\.test\.tsx?$/.test(source),
  );
  assert(tooling.length === 0, `${path} holds ${tooling.join(', ')}`);
  return `${sources.length} files, none from dev, test, e2e, bench or scripts`;
}

export async function compile({ path }: Bundle): Promise<string> {
  const hermesc = hermesProgram('node_modules/hermes-compiler/hermesc', 'hermesc');
  const bytecode = path.replace(/\.js$/, '.hbc');
  await execute(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, path]);
  const { size } = await stat(bytecode);
  return `${(size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}
