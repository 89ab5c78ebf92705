import type { MilkType } from '../milk';
import { MAX_TITLE_ROW_COUNT } from '../spreadsheet';
import { identifyGridAxes } from './rateChartAxes';
import {
  createSheetCell,
  findNamedMilkType,
  findReadingTenths,
  getCell,
  isNumberCell,
  isRateHeading,
  listNamedReadings,
  RateChartError,
  READING_NAMES,
  type ReadingName,
  readReadingTenths,
  type SheetCell,
} from './rateChartCells';

/** A reading is either in a column of each row, or the same for a whole column of rates. */
export type ReadingSource = { name: ReadingName } & ({ columnIndex: number } | { tenths: number });

export type RateColumn = {
  columnIndex: number;
  /** Set when the column's heading names a milk type. */
  milkType: MilkType | null;
  readingSources: ReadingSource[];
};

/** Where a file keeps its rates. `header` is empty in a bare list of fat readings and rates. */
export type ChartLayout = {
  header: SheetCell[];
  bodyRows: SheetCell[][];
  rateColumns: RateColumn[];
};

function isReadingCell(cell: SheetCell): boolean {
  return READING_NAMES.some(name => findReadingTenths(cell, name) !== null);
}

/** Leaves out notes, which hold no number, and the header where a new page repeats it. */
function listBodyRows(rows: SheetCell[][], header: SheetCell[]): SheetCell[][] {
  return rows.filter(
    row => row.some(isNumberCell) && row.some(cell => cell.text !== header[cell.columnIndex]?.text),
  );
}

/** Named columns, such as "Fat, SNF, Rate". A printed list can repeat them side by side. */
function findListLayout(rows: SheetCell[][], headerIndex: number): ChartLayout | null {
  const header = rows[headerIndex];
  const rateHeadings = header.some(isNumberCell) ? [] : header.filter(isRateHeading);

  function listReadingSources(rateHeading: SheetCell): ReadingSource[] {
    return READING_NAMES.flatMap(name => {
      const headings = header.filter(
        cell => !isRateHeading(cell) && listNamedReadings(cell)[0] === name,
      );
      const precedingHeadings = headings.filter(cell => cell.columnIndex < rateHeading.columnIndex);
      const heading = precedingHeadings.at(-1) ?? headings[0];
      return heading ? [{ name, columnIndex: heading.columnIndex }] : [];
    });
  }

  const rateColumns = rateHeadings.map(heading => ({
    columnIndex: heading.columnIndex,
    milkType: findNamedMilkType(heading),
    readingSources: listReadingSources(heading),
  }));
  if (!rateColumns[0]?.readingSources.some(source => source.name === 'fat')) {
    return null;
  }
  return { header, bodyRows: listBodyRows(rows.slice(headerIndex + 1), header), rateColumns };
}

/** Finds the heading of the first column of numbers, other than serial numbers, which start at 1. */
function findCornerCell(header: SheetCell[], bodyRows: SheetCell[][]): SheetCell | undefined {
  return header.find(({ columnIndex }) => {
    const numberCell = bodyRows.map(row => getCell(row, columnIndex)).find(isNumberCell);
    return numberCell !== undefined && numberCell.value !== 1;
  });
}

/** Readings across the top, to the right of a corner cell that has readings below it. */
function findGridLayout(rows: SheetCell[][], headerIndex: number): ChartLayout | null {
  const header = rows[headerIndex];
  if (header.filter(isReadingCell).length < 2) {
    return null;
  }
  const bodyRows = listBodyRows(rows.slice(headerIndex + 1), header);
  const corner = findCornerCell(header, bodyRows);
  // A row of rates has a reading in the corner's column. Some exports write a blank corner as 0.
  if (!corner || (corner.value ?? 0) > 0) {
    return null;
  }
  // A wide chart can repeat its side readings in a last column, headed "Fat".
  const top = header
    .slice(corner.columnIndex + 1)
    .filter(cell => isNumberCell(cell) || listNamedReadings(cell).length === 0)
    .filter(
      cell =>
        isNumberCell(cell) || bodyRows.some(row => isNumberCell(getCell(row, cell.columnIndex))),
    );
  const side = bodyRows.map(row => getCell(row, corner.columnIndex));
  const axes = identifyGridAxes({ corner, side, top });
  const rateColumns = top.map(heading => ({
    columnIndex: heading.columnIndex,
    milkType: null,
    readingSources: [
      { name: axes.side, columnIndex: corner.columnIndex },
      { name: axes.top, tenths: readReadingTenths(heading, axes.top) },
    ],
  }));
  return { header, bodyRows, rateColumns };
}

/** Fat readings beside their rates, in a file that starts without headings. */
function findBareListLayout(rows: SheetCell[][]): ChartLayout | null {
  const filledCells = rows[0]?.filter(cell => cell.text !== '') ?? [];
  if (
    filledCells.length !== 2 ||
    !filledCells.every(isNumberCell) ||
    filledCells[0].columnIndex > 0
  ) {
    return null;
  }
  const rateColumn: RateColumn = {
    columnIndex: filledCells[1].columnIndex,
    milkType: null,
    readingSources: [{ name: 'fat', columnIndex: 0 }],
  };
  return { header: [], bodyRows: listBodyRows(rows, []), rateColumns: [rateColumn] };
}

/** `rows` are the file's rows that are not blank. Any rows above the header are titles. */
export function detectChartLayout(rows: SheetCell[][]): ChartLayout {
  const bareListLayout = findBareListLayout(rows);
  if (bareListLayout) {
    return bareListLayout;
  }
  for (const headerIndex of rows.slice(0, MAX_TITLE_ROW_COUNT + 1).keys()) {
    const layout = findListLayout(rows, headerIndex) ?? findGridLayout(rows, headerIndex);
    if (layout && layout.rateColumns.length > 0) {
      return layout;
    }
  }
  const reason = 'expected the headings "Fat" and "Rate", or a row of SNF, CLR or fat readings';
  throw new RateChartError('headerMissing', rows[0]?.[0] ?? createSheetCell('', 0, 0), reason);
}
