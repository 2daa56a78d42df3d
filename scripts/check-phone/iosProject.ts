import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { name } from '../../app.json';
import { version } from '../../package.json';
import { parsePbxproj } from './pbxproj';
import { readJson } from './tools';
import { readPlist, readXml } from './xml';

interface ProjectObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  mainGroup?: string;
  buildSettings?: Record<string, string>;
}
type Objects = Record<string, ProjectObject>;

const appFolder = `ios/${name}`;

/** The files under a group, leaving out those that the SDK, the build or CocoaPods supplies. */
function filesUnder(objects: Objects, id: string | undefined, folder: string): string[] {
  const { path = '', sourceTree, children } = objects[id ?? ''] ?? {};
  if (sourceTree !== '<group>' || path === 'Pods') return [];
  const here = join(folder, path);
  return children ? children.flatMap((child) => filesUnder(objects, child, here)) : [here];
}

function namesBuiltBy(objects: Objects, phase: string): string[] {
  const entries = Object.values(objects).find(({ isa }) => isa === phase)?.files ?? [];
  return entries.map((id) => basename(objects[objects[id]?.fileRef ?? '']?.path ?? ''));
}

function checkTarget(objects: Objects): void {
  const compiled = namesBuiltBy(objects, 'PBXSourcesBuildPhase');
  const sources = readdirSync(appFolder).filter((file) => /\.(swift|mm?)$/.test(file));
  assert.deepEqual({ compiled: compiled.sort() }, { compiled: sources.sort() });

  const isFont = (file: string): boolean => file.endsWith('.ttf');
  const fonts = readdirSync('assets/fonts').filter(isFont).sort();
  const copied = namesBuiltBy(objects, 'PBXResourcesBuildPhase').filter(isFont).sort();
  const { UIAppFonts } = readPlist(`${appFolder}/Info.plist`);
  assert.deepEqual({ copied, UIAppFonts }, { copied: fonts, UIAppFonts: fonts });

  for (const { buildSettings } of Object.values(objects)) {
    const stated = buildSettings?.MARKETING_VERSION ?? version;
    assert(stated === version, `Xcode has version ${stated}, and package.json ${version}`);
  }
}

async function checkAssetCatalog(): Promise<void> {
  const catalog = `${appFolder}/Images.xcassets`;
  for (const set of readdirSync(catalog).filter((entry) => entry.endsWith('set'))) {
    const { images = [] } = await readJson<{ images?: { filename?: string }[] }>(
      `${catalog}/${set}/Contents.json`,
    );
    for (const { filename = '' } of images) {
      assert(existsSync(`${catalog}/${set}/${filename}`), `${set} lacks ${filename}`);
    }
  }
}

export async function checkIosProject(): Promise<string> {
  const source = readFileSync(`${appFolder}.xcodeproj/project.pbxproj`, 'utf8');
  const { objects, rootObject } = parsePbxproj(source) as { objects: Objects; rootObject: string };
  for (const [id] of source.matchAll(/\b[0-9A-F]{24}\b/g)) {
    assert(id in objects, `The Xcode project refers to an object ${id} that it lacks`);
  }
  const files = filesUnder(objects, objects[rootObject]?.mainGroup, 'ios');
  for (const file of files)
    assert(existsSync(file), `The Xcode project refers to a missing ${file}`);

  checkTarget(objects);
  await checkAssetCatalog();
  readPlist(`${appFolder}/PrivacyInfo.xcprivacy`);
  readXml(`${appFolder}/LaunchScreen.storyboard`);
  return `the project and its property lists parse, and its ${files.length} files exist`;
}
