import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';

export const platforms = ['ios', 'android'] as const;
export type Platform = (typeof platforms)[number];

export const outputFolder = 'build/phone';

/** Gives what a program printed, or rejects with all of it if the program failed. */
export function execute(program: string, args: string[]): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(program, args, { maxBuffer: Infinity }, (error, stdout) => {
      if (error) reject(new Error(`${error.message}\n${stdout}`));
      else resolve(stdout);
    });
  });
}

export function reactNative(
  command: string,
  options: Record<string, string> = {},
): Promise<string> {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execute(process.execPath, ['node_modules/react-native/cli.js', command, ...args]);
}

/** Both Hermes packages lay out their programs in this way. */
export function hermesProgram(folder: string, name: string): string {
  if (process.platform === 'win32') return `${folder}/win64-bin/${name}.exe`;
  return `${folder}/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/${name}`;
}

export async function readJson<T>(path: string): Promise<T> {
  return JSON.parse(await readFile(path, 'utf8')) as T;
}
