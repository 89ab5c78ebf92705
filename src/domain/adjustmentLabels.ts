import { groupBy } from './collections';
import { toSearchKey } from './text';

const MAX_RECENT_LABEL_COUNT = 6;

function removeRepeatedLabels(labels: string[]): string[] {
  return [...groupBy(labels, toSearchKey).values()].map(([firstLabel]) => firstLabel);
}

/** Lists the owner's own labels, given newest first, before the standard ones. */
export function listSuggestedLabels(recentLabels: string[], standardLabels: string[]): string[] {
  const ownLabels = removeRepeatedLabels(recentLabels).slice(0, MAX_RECENT_LABEL_COUNT);
  return removeRepeatedLabels([...ownLabels, ...standardLabels]);
}
