// Runs the scenario on the Hermes command-line engine, and requires the same output as on Node.
// Usage: npm run test:hermes
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getHermesBinaryPath } from '../../scripts/hermesBinary';
import { writeMetroBundle } from '../../scripts/metroBundle';
import { PROJECT_ROOT } from '../../scripts/projectRoot';
import { runScenario, type ScenarioInput, type StepResult } from './scenario';
import { buildScenarioInput } from './scenarioInput';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/hermes');

function runScenarioOnHermes(input: ScenarioInput): StepResult[] {
  const bundlePath = path.join(OUTPUT_DIRECTORY, 'scenario.js');
  writeMetroBundle('dev/hermes/entry.ts', 'android', bundlePath);
  const bundleText = readFileSync(bundlePath, 'utf8');
  writeFileSync(bundlePath, `var SCENARIO_INPUT = ${JSON.stringify(input)};\n${bundleText}`);

  const enginePath = getHermesBinaryPath('hermes-engine-cli', 'hermes');
  const outputJson = execFileSync(enginePath, ['-w', '-O', bundlePath], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const { results, errorText } = JSON.parse(outputJson);
  if (errorText) {
    throw new Error(`the scenario failed on Hermes: ${errorText}`);
  }
  return results;
}

async function main(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const input = await buildScenarioInput(OUTPUT_DIRECTORY);
  const hermesResults = runScenarioOnHermes(input);

  for (const [stepIndex, expected] of (await runScenario(input)).entries()) {
    const actual = hermesResults[stepIndex];
    assert.deepEqual(JSON.parse(actual.outputJson), JSON.parse(expected.outputJson));
    console.log(
      `${actual.name}: same output, ${actual.durationMs} ms on Hermes, ${expected.durationMs} ms on Node`,
    );
  }
}

main();
