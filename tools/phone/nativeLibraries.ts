import {spawnSync} from 'node:child_process';
import {inApp, inPackages} from './paths';
import type {Platform} from './paths';

export interface NativeLibrary {
  name: string;
  root: string;
  /** Null where the library is not linked. */
  platforms: {
    android: {sourceDir: string; libraryName?: string} | null;
    ios: {podspecPath: string} | null;
  };
}

/** Runs a Node script in the app's folder and returns its output. Throws when it fails. */
export function runInApp(script: string, ...args: string[]): string {
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    [script, ...args],
    {
      cwd: inApp(),
      encoding: 'utf8',
      maxBuffer: 64 * 1024 * 1024,
    },
  );
  if (status !== 0)
    throw new Error(
      `${script} ${args.join(' ')} failed:\n${stdout}\n${stderr}`,
    );
  return stdout;
}

export const reactNativeCli = (...args: string[]): string =>
  runInApp(inPackages('react-native/cli.js'), ...args);

/** What Gradle or CocoaPods will be told to link. */
export function linkedLibraries(platform: Platform): NativeLibrary[] {
  const {dependencies} = JSON.parse(
    reactNativeCli('config', '--platform', platform),
  ) as {
    dependencies: Record<string, NativeLibrary>;
  };
  return Object.values(dependencies).filter(
    library => library.platforms[platform],
  );
}
