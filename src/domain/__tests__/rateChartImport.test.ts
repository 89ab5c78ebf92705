import { getTranslator } from '../../i18n';
import { LANGUAGE_CODES } from '../business';
import { MILK_TYPES } from '../milk';
import { findChartRatePaise } from '../rateChart';
import { parseRateChartCsv, parseRateChartRows } from '../rateChartImport';

describe('a fat × SNF chart', () => {
  it.each([
    ['fat down the side', 'Fat,8.0,8.5\n3.5,34.00,35.66\n4.0,36.10,37.50'],
    ['SNF down the side', 'SNF,3.5,4.0\n8.0,34.00,36.10\n8.5,35.66,37.50'],
    ['a corner that names the axes in the other order', 'Fat/SNF,3.5,4\n8,34,36.1\n8.5,35.66,37.5'],
    ['a blank corner', ',8,8.5\n3.5,34,35.66\n4,36.1,37.5'],
    ['title rows', 'Gokul Dairy\nFrom 1 January, 2027\nFat,8,8.5\n3.5,34,35.66\n4,36.1,37.5'],
    ['blank rows', '\n\nFat,8,8.5\n,,\n3.5,34,35.66\n\n4,36.1,37.5\n\n'],
    ['a blank first column', ',Fat,8,8.5\n,3.5,34,35.66\n,4,36.1,37.5'],
    ['serial numbers', 'No.,Fat,8,8.5\n1,3.5,34,35.66\n2,4,36.1,37.5'],
    ['a note below', 'Fat,8,8.5\n3.5,34,35.66\n4,36.1,37.5\nRates include transport'],
    ['a repeated header', 'Fat,8,8.5\n3.5,34,35.66\nFat,8,8.5\n4,36.1,37.5'],
    ['semicolons and decimal commas', 'Fat;8,0;8,5\n3,5;34,00;35,66\n4,0;36,10;37,50'],
    ['a BOM and CRLF', '\uFEFFFat,8,8.5\r\n3.5,34,35.66\r\n4,36.1,37.5\r\n'],
    ["Excel's unrounded values", 'Fat,8,8.5\n3.5,33.995,35.661538\n4.0000000001,36.1,37.4999'],
    ['units in the cells', 'Fat,SNF 8,SNF 8.5\n3.5%,₹34,Rs. 35.66\n4 %,36.1/-,₹ 37.50'],
    ['Hindi headings and digits', 'फैट,८,८.५\n३.५,३४,३५.६६\n४,३६.१,३७.५'],
    ['descending readings', 'Fat,8.5,8\n4,37.5,36.1\n3.5,35.66,34'],
    ['one row for each rate', 'Fat,SNF,Rate\n3.5,8,34\n3.5,8.5,35.66\n4,8,36.1\n4,8.5,37.5'],
  ])('is read with %s', (_, csvText) => {
    expect(parseRateChartCsv(csvText, 'cow')).toEqual({
      milkType: 'cow',
      axes: 'fatSnf',
      fatStepsTenths: [35, 40],
      columnStepsTenths: [80, 85],
      ratesPaise: [
        [3400, 3566],
        [3610, 3750],
      ],
    });
  });

  it.each([
    ['Fat/SNF', 5100],
    ['SNF/Fat', 5800],
    ['SNF → Fat ↓', 5100],
  ])('follows the corner "%s" when either axis could be fat', (corner, expectedPaise) => {
    const chart = parseRateChartCsv(`${corner},8,9\n8,50,51\n9,58,59`, 'buffalo');

    expect(findChartRatePaise(chart, { fatTenths: 80, snfTenths: 90 })).toBe(expectedPaise);
  });

  it.each(['', '-', '0', 'N/A'])('has no rate in a cell that holds "%s"', text => {
    const chart = parseRateChartCsv(`Fat,8,8.5\n3.5,${text},35`, 'cow');

    expect(chart.ratesPaise).toEqual([[null, 3500]]);
  });
});

describe('a fat × CLR chart', () => {
  it.each([
    ['fat down the side', 'Fat/CLR,26,28\n6,48,50\n6.5,52,54'],
    ['CLR down the side', 'CLR/Fat,6,6.5\n26,48,52\n28,50,54'],
  ])('is read with %s', (_, csvText) => {
    expect(parseRateChartCsv(csvText, 'buffalo')).toMatchObject({
      axes: 'fatClr',
      fatStepsTenths: [60, 65],
      columnStepsTenths: [260, 280],
      ratesPaise: [
        [4800, 5000],
        [5200, 5400],
      ],
    });
  });
});

describe('a fat-only chart', () => {
  it.each([
    ['headings', 'Fat %,Rate (Rs)\n6,48\n6.5,52.5'],
    ['no headings', '6,48\n6.5,52.5'],
    ['lists side by side', 'Fat,Rate,Fat,Rate\n6,48,6.5,52.5'],
    ['a milk type column', 'Milk,Fat,Rate\nCow,6,41\nBuffalo,6,48\nBuffalo,6.5,52.5'],
    ['merged milk type cells', 'Milk,Fat,Rate\nCow,6,41\nBuffalo,6,48\n,6.5,52.5'],
    ['a rate column for each milk type', 'Fat,Cow,Buffalo\n6,41,48\n6.5,43,52.5'],
  ])('is read with %s', (_, csvText) => {
    expect(parseRateChartCsv(csvText, 'buffalo')).toEqual({
      milkType: 'buffalo',
      axes: 'fat',
      fatStepsTenths: [60, 65],
      columnStepsTenths: [],
      ratesPaise: [[4800], [5250]],
    });
  });
});

describe('a milk type column', () => {
  it.each(LANGUAGE_CODES)('is read with the words that the app shows in %s', language => {
    const t = getTranslator(language);
    const rows = MILK_TYPES.map(milkType => [t(`ledger.milkTypes.${milkType}`), '6', '48']);

    const charts = parseRateChartRows([['Milk', 'Fat', 'Rate'], ...rows], 'mixed');

    expect(charts.map(chart => chart.milkType)).toEqual(['mixed', 'cow', 'buffalo']);
  });
});

describe('a rejected file', () => {
  it.each([
    ['a customer list', 'Name,Phone\nRamesh,9000000001', 'headerMissing', 1, 'A'],
    ['a grid without its header', '3.5,34,35\n4,36,37', 'headerMissing', 1, 'A'],
    ['a number under the last cell only', '4.5,37,38,#\n,,,0', 'headerMissing', 1, 'A'],
    ['unlabelled axes that could both be fat', ',8,9\n8,50,51\n9,58,59', 'ambiguousAxes', 1, 'A'],
    ['a word for a rate', 'Title\n\nFat,8,8.5\n3.5,34,thirty', 'rateInvalid', 4, 'C'],
    ['a negative rate', 'Fat,8,8.5\n3.5,-34,35', 'rateInvalid', 2, 'B'],
    ['a formula error', 'Fat,8,8.5\n3.5,34,#DIV/0!', 'rateInvalid', 2, 'C'],
    ['fat above 12', 'Fat,Rate\n6,48\n65,52', 'fatInvalid', 3, 'A'],
    ['fat with two decimals', 'Fat,Rate\n6.25,48', 'fatInvalid', 2, 'A'],
    ['a mistyped SNF heading', 'Fat,8.O,8.5,9\n3.5,34,35,36', 'snfInvalid', 1, 'B'],
    ['a blank first heading', 'Fat,,8.5,9\n3.5,30,31,32\n4,33,34,35', 'snfInvalid', 1, 'B'],
    ['CLR above 40', 'Fat,26,28,300\n6,48,50,52', 'clrInvalid', 1, 'D'],
    ['two rates for one reading', 'Fat,Rate\n6,48\n6,49', 'rateRepeated', 3, 'B'],
    ['a decimal comma between commas', 'Fat,Rate\n6,48,50', 'headingMissing', 2, 'C'],
    ['an unknown milk type', 'Milk,Fat,Rate\nGoat,4,60\nCow,5,40', 'milkTypeInvalid', 2, 'A'],
    ['only another milk type', 'Milk,Fat,Rate\nBuffalo,6,48', 'ratesMissing', 2, 'A'],
    ['only headings', 'Fat,Rate', 'ratesMissing', 1, 'B'],
  ])('names the cell for %s', (_, csvText, code, row, column) => {
    expect(() => parseRateChartCsv(csvText, 'cow')).toThrow(
      expect.objectContaining({ code, values: expect.objectContaining({ row, column }) }),
    );
  });

  it('is too large with more than 20,000 rows', () => {
    expect(() => parseRateChartCsv('6,48\n'.repeat(20_001), 'cow')).toThrow(
      'rowCount 20001 exceeds 20000',
    );
  });

  it('has the row, column and text in its message', () => {
    expect(() => parseRateChartCsv('Fat,8,8.5\n3.5,34,abc', 'cow')).toThrow(
      'row 2, column 3 ("abc")',
    );
  });
});
