import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { nativeLibraries } from './autolinking';
import { readXml } from './xml';

const main = 'android/app/src/main';

function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join('/'));
}

function permissionsIn(manifest: string): string[] {
  return captures(manifest, /<uses-permission\s[^>]*android:name="([^"]+)"/g);
}

function checkResources(manifest: string): void {
  const files = readdirSync(`${main}/res`, { recursive: true, encoding: 'utf8' });
  const xml = files
    .filter((file) => file.endsWith('.xml'))
    .map((file) => readXml(join(main, 'res', file)))
    .join('');
  const defined = new Set([
    ...files.map((file) => `${parse(file).dir.split('-')[0]}/${parse(file).name}`),
    ...captures(xml, /<(string|color|style) name="(\w+)"/g),
  ]);
  // Names that start with abc_ are AppCompat's.
  for (const resource of captures(manifest + xml, /[">]@(\w+)\/(?!abc_)(\w+)/g)) {
    assert(defined.has(resource), `The Android project lacks @${resource}`);
  }
}

/** A library's permissions are merged in unseen, unless the manifest removes them. */
function checkMergedPermissions(manifest: string): void {
  const decided = permissionsIn(manifest);
  for (const library of nativeLibraries('android')) {
    const path = `node_modules/${library}/android/src/main/AndroidManifest.xml`;
    for (const permission of existsSync(path) ? permissionsIn(readXml(path)) : []) {
      assert(decided.includes(permission), `${library} adds ${permission}: declare or remove it`);
    }
  }
}

export function checkAndroidProject(): string {
  const manifest = readXml(`${main}/AndroidManifest.xml`);
  for (const name of captures(manifest, /android:name="\.(\w+)"/g)) {
    const path = `${main}/java/com/tirejobsheet/app/${name}.kt`;
    assert(existsSync(path), `The manifest refers to a missing ${path}`);
  }
  checkResources(manifest);
  checkMergedPermissions(manifest);
  return "the manifest and resources parse and resolve, and each library's permissions are decided";
}
