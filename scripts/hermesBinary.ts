import path from 'node:path';

import { PROJECT_ROOT } from './projectRoot';

const BINARY_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** `packageDirectory` is relative to node_modules and holds one directory per operating system. */
export function getHermesBinaryPath(packageDirectory: string, binaryName: string): string {
  return path.join(
    PROJECT_ROOT,
    'node_modules',
    packageDirectory,
    BINARY_DIRECTORIES[process.platform],
    binaryName,
  );
}
