import './engineGlobals';
import '@bacons/text-decoder/install';

import { runScenario, type ScenarioInput } from './scenario';

// main.ts defines SCENARIO_INPUT above the bundle, and the engine provides print.
declare const SCENARIO_INPUT: ScenarioInput;
declare function print(text: string): void;

runScenario(SCENARIO_INPUT).then(
  results => print(JSON.stringify({ results })),
  error => print(JSON.stringify({ errorText: `${error}\n${error.stack}` })),
);
