import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getHermesBinaryPath } from './hermesBinary';
import { PROJECT_ROOT, writeMetroBundle } from './metroBundle';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const FORBIDDEN_DIRECTORIES = ['dev', 'server', 'bench', 'e2e'];

function assertReleaseSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = sources.filter(source => {
    const [topDirectory] = path.relative(PROJECT_ROOT, source).split(path.sep);
    return FORBIDDEN_DIRECTORIES.includes(topDirectory);
  });
  if (forbiddenSources.length > 0) {
    throw new Error(`the release bundle includes ${forbiddenSources.join(', ')}`);
  }
}

function buildBundle(platform: 'android' | 'ios'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  writeMetroBundle('index.js', platform, bundlePath);
  assertReleaseSources(`${bundlePath}.map`);

  const compilerPath = getHermesBinaryPath('hermes-compiler/hermesc', 'hermesc');
  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, with nothing from dev/`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');
