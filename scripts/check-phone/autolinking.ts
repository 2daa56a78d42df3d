import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import type { Bundle } from './bundles';
import { type Platform, platforms, reactNative } from './tools';

interface LinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

const iosOnly = ['@react-native-camera-roll/camera-roll', 'react-native-share'];

function isNative(name: string): boolean {
  const files = readdirSync(`node_modules/${name}`);
  return name !== 'react-native' && files.some((file) => file.endsWith('.podspec'));
}

export function nativeLibraries(platform: Platform): string[] {
  const libraries = Object.keys(dependencies).filter(isNative);
  return libraries.filter((name) => platform === 'ios' || !iosOnly.includes(name)).sort();
}

export async function checkAutolinking(): Promise<string> {
  const { dependencies: found } = JSON.parse(await reactNative('config')) as LinkingConfig;
  const counts = platforms.map((platform) => {
    const linked = Object.keys(found).filter((name) => found[name]?.platforms[platform]);
    assert.deepEqual({ [platform]: linked.sort() }, { [platform]: nativeLibraries(platform) });
    return `${linked.length} libraries on ${platform}`;
  });
  return counts.join(', ');
}

/** Autolinking sees only package.json, so a native peer that npm added would be missing at run time. */
export function checkNativeLibrariesDeclared({ path, sources }: Bundle): string {
  const packages = new Set(
    sources.flatMap((source) => /^node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []),
  );
  const native = [...packages].filter(isNative);
  const undeclared = native.filter((name) => !(name in dependencies));
  assert(undeclared.length === 0, `${path} needs ${undeclared.join(', ')} in package.json`);
  return `${native.length} native libraries, all in package.json`;
}
