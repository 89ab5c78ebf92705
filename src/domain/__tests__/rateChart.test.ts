import { buildRateChart } from '../../../dev/testing/testRateCharts';
import { findChartRatePaise } from '../rateChart';
import { generateRateChart, offsetChartRates } from '../rateCharts/rateChartEdits';
import { getChartStatus, listIrregularCells } from '../rateCharts/rateChartReview';

function buildAxis(minimum, maximum, baseTenths, incrementTenThousandths) {
  return { rangeTenths: { minimum, maximum }, baseTenths, incrementTenThousandths };
}

describe('findChartRatePaise', () => {
  it.each([
    ['on a step', 40, 85, 3700],
    ['between two steps', 39, 84, 3400],
    ['below the chart', 34, 85, null],
    ['above the chart', 40, 86, null],
    ['without SNF', 40, undefined, null],
  ])('looks up a reading %s', (_, fatTenths, snfTenths, expectedPaise) => {
    expect(findChartRatePaise(buildRateChart(), { fatTenths, snfTenths })).toBe(expectedPaise);
  });
});

describe('generateRateChart', () => {
  it('adds the fat and SNF increments to the base rate', () => {
    const chart = generateRateChart({
      axes: 'fatSnf',
      baseRatePaise: 3500,
      fat: buildAxis(34, 36, 35, 3000),
      column: buildAxis(84, 85, 85, 5000),
    });

    expect(chart.ratesPaise).toEqual([
      [3420, 3470],
      [3450, 3500],
      [3480, 3530],
    ]);
  });

  it('steps CLR by a whole degree', () => {
    const chart = generateRateChart({
      axes: 'fatClr',
      baseRatePaise: 3500,
      fat: buildAxis(35, 35, 35, 0),
      column: buildAxis(270, 290, 280, 7500),
    });

    expect(chart).toMatchObject({
      columnStepsTenths: [270, 280, 290],
      ratesPaise: [[3425, 3500, 3575]],
    });
  });

  it('rounds each rate half-up without accumulating the error', () => {
    const chart = generateRateChart({
      axes: 'fat',
      baseRatePaise: 3500,
      fat: buildAxis(35, 37, 35, 3850),
      column: null,
    });

    expect(chart.ratesPaise).toEqual([[3500], [3539], [3577]]);
  });

  it('leaves a cell blank where the rate would not be positive', () => {
    const chart = generateRateChart({
      axes: 'fat',
      baseRatePaise: 100,
      fat: buildAxis(33, 35, 35, 10_000),
      column: null,
    });

    expect(chart.ratesPaise).toEqual([[null], [null], [100]]);
  });
});

describe('offsetChartRates', () => {
  it('keeps a blank cell blank', () => {
    const chart = buildRateChart({ fatStepsTenths: [35], ratesPaise: [[null, 3500]] });

    expect(offsetChartRates(chart, 150).ratesPaise).toEqual([[null, 3650]]);
  });
});

describe('listIrregularCells', () => {
  it('lists no cell of a chart that rises evenly', () => {
    expect(listIrregularCells(buildRateChart())).toEqual([]);
  });

  it.each([
    ['falls', 3450],
    ['doubles', 7200],
  ])('lists a rate that %s as the readings rise', (_, ratePaise) => {
    const chart = buildRateChart({
      ratesPaise: [
        [3400, 3500],
        [3600, ratePaise],
      ],
    });

    expect(listIrregularCells(chart)).toEqual([{ rowIndex: 1, columnIndex: 1 }]);
  });
});

describe('getChartStatus', () => {
  it('compares a chart only with those of its milk type', () => {
    const charts = [
      { milkType: 'cow', startDate: '2027-02-01' },
      { milkType: 'cow', startDate: '2027-01-08' },
      { milkType: 'cow', startDate: '2026-12-01' },
      { milkType: 'buffalo', startDate: '2026-12-01' },
    ];

    expect(charts.map(chart => getChartStatus(chart, charts, '2027-01-08'))).toEqual([
      'upcoming',
      'current',
      'superseded',
      'current',
    ]);
  });
});
