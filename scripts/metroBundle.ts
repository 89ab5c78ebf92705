import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { PROJECT_ROOT } from './projectRoot';

/** Bundles as a release build does, and writes the source map to `<bundlePath>.map`. */
export function writeMetroBundle(
  entryFile: string,
  platform: 'android' | 'ios',
  bundlePath: string,
): void {
  execFileSync(
    process.execPath,
    [
      path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--entry-file=${entryFile}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.join(path.dirname(bundlePath), platform)}`,
    ],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
}
