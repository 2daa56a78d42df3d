import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { nativeLibraries } from './autolinking';
import { outputFolder, type Platform, reactNative, readJson } from './tools';

interface Manifest {
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

/** Generates the native side of each library's specs, as the first step of a native build does. */
export async function checkCodegen(platform: Platform): Promise<string> {
  const outputPath = `${outputFolder}/codegen-${platform}`;
  await reactNative('codegen', { platform, outputPath });
  const files = await readdir(outputPath, { recursive: true });
  const generated = new Set(files.map((file) => basename(file, '.h')));

  let count = 0;
  for (const library of nativeLibraries(platform)) {
    const { codegenConfig } = await readJson<Manifest>(`node_modules/${library}/package.json`);
    if (!codegenConfig || codegenConfig.includesGeneratedCode) continue;
    assert(generated.has(codegenConfig.name), `No ${platform} code was generated for ${library}`);
    count += 1;
  }
  return `code generated for ${count} libraries`;
}
