import { KILL_ACTION_NAMES } from '../killActions';
import { runKillTrials } from '../killTrials';

it.each(KILL_ACTION_NAMES)('reopens with all or none of a killed %s', async actionName => {
  const outcomes = await runKillTrials(actionName, 2);

  const wholeOutcome = expect.stringMatching(/^(absent|complete)$/);
  expect(outcomes).toEqual([wholeOutcome, wholeOutcome]);
});
