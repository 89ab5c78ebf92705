import { groupBy } from './collections';
import type { MilkType } from './milk';
import type { ChartAxes, RateChart } from './rateChart';
import {
  createSheetCell,
  findNamedMilkType,
  getCell,
  isNumberCell,
  RateChartError,
  type ReadingName,
  readRatePaise,
  readReadingTenths,
  type SheetCell,
} from './rateCharts/rateChartCells';
import {
  type ChartLayout,
  detectChartLayout,
  type RateColumn,
  type ReadingSource,
} from './rateCharts/rateChartLayout';
import { parseCsvRows, SpreadsheetError } from './spreadsheet';

type ReadingsTenths = Partial<Record<ReadingName, number>>;

/** One cell of rates, with the readings and the milk that it is for. */
type ImportedRate = {
  cell: SheetCell;
  milkType: MilkType;
  readingsTenths: ReadingsTenths;
  ratePaise: number | null;
};

/** A list with every fat and SNF reading of all three milk types has 15,453 rows. */
const MAX_ROW_COUNT = 20_000;

function toSheetRows(textRows: string[][]): SheetCell[][] {
  if (textRows.length > MAX_ROW_COUNT) {
    const message = `rowCount ${textRows.length} exceeds ${MAX_ROW_COUNT}`;
    throw new SpreadsheetError('fileTooLarge', message);
  }
  return textRows
    .map((texts, rowIndex) =>
      texts.map((text, columnIndex) => createSheetCell(text, rowIndex, columnIndex)),
    )
    .filter(row => row.some(cell => cell.text !== ''));
}

function readReadings(row: SheetCell[], sources: ReadingSource[]): ReadingsTenths {
  const readingsTenths: ReadingsTenths = {};
  for (const source of sources) {
    readingsTenths[source.name] =
      'tenths' in source
        ? source.tenths
        : readReadingTenths(getCell(row, source.columnIndex), source.name);
  }
  return readingsTenths;
}

function readMilkType(cell: SheetCell): MilkType {
  const milkType = findNamedMilkType(cell);
  if (!milkType) {
    throw new RateChartError('milkTypeInvalid', cell, 'milk type must be cow, buffalo or mixed');
  }
  return milkType;
}

/** Returns the first cell that names a milk type, if the file has a column of them. */
function findMilkTypeCell({ bodyRows }: ChartLayout): SheetCell | undefined {
  return bodyRows.flat().find(cell => !isNumberCell(cell) && findNamedMilkType(cell) !== null);
}

/** Returns the milk type of each body row. A merged cell has its text in its first row only. */
function readRowMilkTypes(layout: ChartLayout, defaultMilkType: MilkType): MilkType[] {
  const milkTypeCell = findMilkTypeCell(layout);
  if (!milkTypeCell) {
    return layout.bodyRows.map(() => defaultMilkType);
  }
  const milkTypes: MilkType[] = [];
  for (const row of layout.bodyRows) {
    const cell = getCell(row, milkTypeCell.columnIndex);
    const previousMilkType = milkTypes.at(-1);
    milkTypes.push(cell.text === '' && previousMilkType ? previousMilkType : readMilkType(cell));
  }
  return milkTypes;
}

/** A decimal comma in a comma-separated file splits a rate in two, and so lengthens its row. */
function validateRowWidths({ header, bodyRows, rateColumns }: ChartLayout): void {
  const headedColumns = [...header.filter(cell => cell.text !== ''), ...rateColumns];
  const columnCount = Math.max(...headedColumns.map(column => column.columnIndex)) + 1;
  const extraCell = bodyRows.flatMap(row => row.slice(columnCount)).find(isNumberCell);
  if (extraCell) {
    throw new RateChartError(
      'headingMissing',
      extraCell,
      'number is in a column without a heading',
    );
  }
}

/** The last of several lists that stand side by side can end before the others. */
function isPastListEnd(row: SheetCell[], column: RateColumn): boolean {
  return [column, ...column.readingSources].every(
    source => 'columnIndex' in source && getCell(row, source.columnIndex).text === '',
  );
}

function readRates(layout: ChartLayout, defaultMilkType: MilkType): ImportedRate[] {
  const rowMilkTypes = readRowMilkTypes(layout, defaultMilkType);
  return layout.bodyRows.flatMap((row, bodyRowIndex) => {
    const columns = layout.rateColumns.filter(column => !isPastListEnd(row, column));
    return columns.map(({ columnIndex, milkType, readingSources }) => {
      const cell = getCell(row, columnIndex);
      return {
        cell,
        milkType: milkType ?? rowMilkTypes[bodyRowIndex],
        readingsTenths: readReadings(row, readingSources),
        ratePaise: readRatePaise(cell),
      };
    });
  });
}

function listSteps(rates: ImportedRate[], name: ReadingName): number[] {
  const stepsTenths = new Set(rates.map(rate => rate.readingsTenths[name]));
  return [...stepsTenths]
    .filter(tenths => tenths !== undefined)
    .sort((first, second) => first - second);
}

function getAxes({ snf, clr }: ReadingsTenths): ChartAxes {
  if (snf !== undefined) {
    return 'fatSnf';
  }
  return clr === undefined ? 'fat' : 'fatClr';
}

function assembleChart(milkType: MilkType, rates: ImportedRate[]): RateChart {
  const axes = getAxes(rates[0].readingsTenths);
  const fatStepsTenths = listSteps(rates, 'fat');
  const columnStepsTenths = listSteps(rates, axes === 'fatSnf' ? 'snf' : 'clr');
  const columnCount = Math.max(columnStepsTenths.length, 1);
  const ratesPaise = fatStepsTenths.map(() => Array<number | null>(columnCount).fill(null));

  for (const { cell, readingsTenths, ratePaise } of rates) {
    const { fat, snf, clr } = readingsTenths;
    const rowIndex = fatStepsTenths.findIndex(tenths => tenths === fat);
    const columnTenths = snf ?? clr;
    const columnIndex = columnTenths === undefined ? 0 : columnStepsTenths.indexOf(columnTenths);
    const earlierPaise = ratesPaise[rowIndex][columnIndex];
    if (earlierPaise !== null && earlierPaise !== ratePaise) {
      const reason = `the same reading already has the rate ${earlierPaise / 100}`;
      throw new RateChartError('rateRepeated', cell, reason);
    }
    ratesPaise[rowIndex][columnIndex] = ratePaise;
  }
  return { milkType, axes, fatStepsTenths, columnStepsTenths, ratesPaise };
}

function readCharts(layout: ChartLayout, defaultMilkType: MilkType): RateChart[] {
  validateRowWidths(layout);
  const ratesByMilkType = groupBy(readRates(layout, defaultMilkType), rate => rate.milkType);
  const charts = [...ratesByMilkType]
    .filter(([, rates]) => rates.some(rate => rate.ratePaise !== null))
    .map(([milkType, rates]) => assembleChart(milkType, rates));
  if (charts.length === 0) {
    throw new RateChartError('ratesMissing', getFirstRateHeading(layout), 'column holds no rate');
  }
  return charts;
}

function getFirstRateHeading({ header, bodyRows, rateColumns }: ChartLayout): SheetCell {
  return getCell(header.length > 0 ? header : bodyRows[0], rateColumns[0].columnIndex);
}

/**
 * Returns a chart for each milk type that the file names, or one of `defaultMilkType` when it names
 * none. Throws a RateChartError whose message has the row and column.
 */
export function parseRateChartRows(textRows: string[][], defaultMilkType: MilkType): RateChart[] {
  return readCharts(detectChartLayout(toSheetRows(textRows)), defaultMilkType);
}

/** Where the file names milk types, `milkType` selects among them. */
export function parseRateChartCsv(csvText: string, milkType: MilkType): RateChart {
  const layout = detectChartLayout(toSheetRows(parseCsvRows(csvText)));
  const chart = readCharts(layout, milkType).find(candidate => candidate.milkType === milkType);
  if (!chart) {
    const cell = findMilkTypeCell(layout) ?? getFirstRateHeading(layout);
    throw new RateChartError('ratesMissing', cell, `file has no rates for milkType ${milkType}`);
  }
  return chart;
}
