import { mkdir, rm } from 'node:fs/promises';
import { checkAndroidProject } from './androidProject';
import { checkAutolinking, checkNativeLibrariesDeclared } from './autolinking';
import { bundle, checkNoTooling, compile } from './bundles';
import { checkCodegen } from './codegen';
import { runOnHermes } from './hermesVm';
import { checkIosProject } from './iosProject';
import { verify } from './programs/verify';
import { outputFolder, platforms } from './tools';

type Findings = string | string[];

/** Prints what a check found. A failure fails the run, but lets the other checks report. */
async function check(subject: string, task: () => Findings | Promise<Findings>): Promise<void> {
  try {
    for (const line of [await task()].flat()) console.log(`ok   ${subject}: ${line}`);
  } catch (error) {
    console.error(`FAIL ${subject}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}

async function main(): Promise<void> {
  await rm(outputFolder, { recursive: true, force: true });
  await mkdir(outputFolder, { recursive: true });

  // Metro makes one bundle at a time, and the other tools run beside it.
  const beside = [
    check('ios', checkIosProject),
    check('android', checkAndroidProject),
    check('autolinking', checkAutolinking),
  ];
  for (const platform of platforms) {
    beside.push(check(platform, () => checkCodegen(platform)));
    await check(platform, async () => {
      const app = await bundle('index.js', platform, platform);
      beside.push(check(platform, () => compile(app)));
      return [checkNoTooling(app), checkNativeLibrariesDeclared(app)];
    });
  }
  // Last, so that Metro finds nearly all of its files in the cache.
  await check('hermes', async () => {
    const program = await bundle('scripts/check-phone/vm/entry.ts', 'android', 'vm');
    return verify(await runOnHermes(program));
  });
  await Promise.all(beside);
}

void main();
