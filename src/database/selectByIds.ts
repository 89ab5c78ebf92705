import { splitIntoChunks } from '../domain/collections';

/** Three such lists fit within SQLite's limit of 999 parameters. */
const IDS_PER_STATEMENT = 300;

export function splitIds(ids: string[]): string[][] {
  return splitIntoChunks([...new Set(ids)], IDS_PER_STATEMENT);
}

/** Runs `selectChunk` for as many of the distinct `ids` as one statement can bind, until all are done. */
export async function selectByIds<T>(
  ids: string[],
  selectChunk: (idChunk: string[]) => Promise<T[]>,
): Promise<T[]> {
  const rowChunks: T[][] = [];
  for (const idChunk of splitIds(ids)) {
    rowChunks.push(await selectChunk(idChunk));
  }
  return rowChunks.flat();
}
