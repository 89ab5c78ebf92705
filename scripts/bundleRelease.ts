import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { assertHermesSupport, assertReleaseSources, type SourceMap } from './bundleChecks';
import { getHermesBinaryPath } from './hermesBinary';
import { writeMetroBundle } from './metroBundle';
import { PROJECT_ROOT } from './projectRoot';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');

function buildBundle(platform: 'android' | 'ios'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  writeMetroBundle('index.js', platform, bundlePath);
  const sourceMap: SourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assertReleaseSources(sourceMap);
  assertHermesSupport(sourceMap);

  const compilerPath = getHermesBinaryPath('hermes-compiler/hermesc', 'hermesc');
  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, with nothing from dev/`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');
