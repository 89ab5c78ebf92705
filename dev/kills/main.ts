// Usage: npm run test:kills
import { KILL_ACTION_NAMES } from './killActions';
import { runKillTrials } from './killTrials';

const TRIAL_COUNT_PER_ACTION = 50;

async function main(): Promise<void> {
  for (const actionName of KILL_ACTION_NAMES) {
    const counts = { absent: 0, complete: 0, partial: 0 };
    for (const outcome of await runKillTrials(actionName, TRIAL_COUNT_PER_ACTION)) {
      counts[outcome] += 1;
    }
    console.log(actionName, counts);
    if (counts.partial > 0) {
      process.exitCode = 1;
    }
  }
}

main();
