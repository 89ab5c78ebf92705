import { CLR_TENTHS_RANGE } from '../limits';
import {
  findReadingTenths,
  listNamedReadings,
  RateChartError,
  type ReadingName,
  type SheetCell,
} from './rateChartCells';

type GridEdge = 'side' | 'top';

/** The readings down the side and across the top of a grid, and the cell where they meet. */
type GridHeadings = Record<GridEdge, SheetCell[]> & { corner: SheetCell };

const OPPOSITE_EDGES = { side: 'top', top: 'side' } as const;
/** Below the valid SNF range, so that a stray SNF of 5.5 is reported and not taken for fat. */
const MIN_PLAUSIBLE_SNF = 5;
/** A corner such as "SNF → / Fat ↓" names the top first. */
const TOP_FIRST_PATTERN = /^[^/\\↓]*[→>]/;

function isClrEdge(cells: SheetCell[]): boolean {
  const clrCells = cells.filter(cell => (cell.value ?? 0) * 10 >= CLR_TENTHS_RANGE.minimum);
  return clrCells.length > cells.length / 2;
}

function isTooLowForSnf(cells: SheetCell[]): boolean {
  return cells.some(({ value }) => value !== null && value < MIN_PLAUSIBLE_SNF);
}

function isOutsideSnfRange(cells: SheetCell[]): boolean {
  return cells.some(cell => findReadingTenths(cell, 'snf') === null);
}

/** Returns null when `isMatch` holds for both edges or for neither. */
function findOnlyEdge(
  headings: GridHeadings,
  isMatch: (cells: SheetCell[]) => boolean,
): GridEdge | null {
  const isSideMatch = isMatch(headings.side);
  if (isSideMatch === isMatch(headings.top)) {
    return null;
  }
  return isSideMatch ? 'side' : 'top';
}

/** Reads headings such as "SNF 8.5", or else the corner, whose first word names the side. */
function findLabelledFatEdge({ corner, top }: GridHeadings): GridEdge | null {
  const [topReading] = listNamedReadings(top[0]);
  if (topReading) {
    return topReading === 'fat' ? 'top' : 'side';
  }
  const [cornerReading] = listNamedReadings(corner);
  if (!cornerReading) {
    return null;
  }
  const namedEdge = TOP_FIRST_PATTERN.test(corner.text) ? 'top' : 'side';
  return cornerReading === 'fat' ? namedEdge : OPPOSITE_EDGES[namedEdge];
}

/** The values decide before the labels, because dairies write "Fat/SNF" for either orientation. */
export function identifyGridAxes(headings: GridHeadings): Record<GridEdge, ReadingName> {
  const fatEdge =
    findOnlyEdge(headings, cells => !isClrEdge(cells)) ??
    findOnlyEdge(headings, isTooLowForSnf) ??
    findLabelledFatEdge(headings) ??
    findOnlyEdge(headings, isOutsideSnfRange);
  if (fatEdge === null) {
    const reason = 'cannot tell which axis is fat; name the side axis in this cell';
    throw new RateChartError('ambiguousAxes', headings.corner, reason);
  }
  const otherReading = isClrEdge(headings[OPPOSITE_EDGES[fatEdge]]) ? 'clr' : 'snf';
  return fatEdge === 'side'
    ? { side: 'fat', top: otherReading }
    : { side: otherReading, top: 'fat' };
}
