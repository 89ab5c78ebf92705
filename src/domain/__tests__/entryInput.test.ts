import { canCompleteField, EMPTY_ENTRY_TEXT, evaluateEntryInput } from '../entryInput';

const EMPTY_BASIS = {
  pricingMode: 'flat',
  flatRatePaise: null,
  fatRateTenThousandths: null,
  snfRateTenThousandths: null,
  rateChart: null,
};
const FLAT_BASIS = { ...EMPTY_BASIS, flatRatePaise: 6000 };
const FAT_SNF_BASIS = {
  ...EMPTY_BASIS,
  pricingMode: 'fatSnf',
  fatRateTenThousandths: 70_000,
  snfRateTenThousandths: 30_000,
};
const CHART_BASIS = {
  ...EMPTY_BASIS,
  pricingMode: 'chart',
  rateChart: {
    axes: 'fatClr',
    fatStepsTenths: [40, 50],
    columnStepsTenths: [270, 280],
    ratesPaise: [
      [3000, 3100],
      [null, 3600],
    ],
  },
};
const SETTINGS = { isSnfFromClr: false, fatCoefficientHundredths: 25, snfOffsetHundredths: 44 };
const CLR_SETTINGS = { ...SETTINGS, isSnfFromClr: true };

function evaluateText(text, rules) {
  return evaluateEntryInput(
    { ...EMPTY_ENTRY_TEXT, quantity: '10', ...text },
    { basis: FAT_SNF_BASIS, settings: SETTINGS, ...rules },
  );
}

describe('rate', () => {
  it('is calculated before the litres are typed', () => {
    const input = evaluateText({ quantity: '', fat: '6.5', snf: '8.5' });

    expect(input).toMatchObject({ ratePaise: 7100, amountPaise: null, measurements: null });
  });

  it('is the typed one when there is one', () => {
    const input = evaluateText({ rate: '55' }, { basis: FLAT_BASIS });

    expect(input).toMatchObject({ calculatedRatePaise: 6000, amountPaise: 55_000 });
  });

  it('does not fall back to the calculated one when the typed one is invalid', () => {
    const input = evaluateText({ rate: '49,50' }, { basis: FLAT_BASIS });

    expect(input).toMatchObject({ errorCodes: { rate: 'ambiguousComma' }, measurements: null });
  });

  it.each([
    ['no price is set', {}, EMPTY_BASIS],
    ['the reading is outside the chart', { fat: '6', clr: '28' }, CHART_BASIS],
    ['the chart cell is blank', { fat: '5', clr: '27' }, CHART_BASIS],
  ])('must be typed when %s', (_, text, basis) => {
    const input = evaluateText(text, { basis });

    expect(input).toMatchObject({ isTypedRateRequired: true, measurements: null });
  });
});

describe('readings', () => {
  it('ignores a reading that the pricing mode does not use', () => {
    const input = evaluateText({ fat: '15' }, { basis: FLAT_BASIS });

    expect(input.measurements).toMatchObject({ quantityCentilitres: 1000, fatTenths: null });
  });

  it('requires valid readings even with a typed rate', () => {
    const input = evaluateText({ fat: '15', snf: '8.5', rate: '70' });

    expect(input).toMatchObject({ errorCodes: { fat: 'fatOutOfRange' }, measurements: null });
  });

  it.each([
    ['quantity', '0.', true],
    ['clr', '2', true],
    ['fat', '1', true],
    ['fat', '15', false],
    ['snf', '5', false],
  ])('reports whether %s "%s" can be completed: %s', (field, text, expected) => {
    expect(canCompleteField(field, text)).toBe(expected);
  });
});

describe('SNF from CLR', () => {
  it('asks for CLR in place of SNF', () => {
    expect(evaluateText({}, { settings: CLR_SETTINGS }).readingFields).toEqual(['fat', 'clr']);
  });

  it('prices CLR 28 at fat 4.0 as SNF 8.4', () => {
    const input = evaluateText({ fat: '4', clr: '28' }, { settings: CLR_SETTINGS });

    expect(input).toMatchObject({
      ratePaise: 5320,
      measurements: { snfTenths: 84, clrTenths: 280 },
    });
  });

  it('rejects a CLR that gives an SNF out of range', () => {
    const input = evaluateText({ fat: '2', clr: '15' }, { settings: CLR_SETTINGS });

    expect(input.errorCodes).toEqual({ clr: 'snfOutOfRange' });
  });

  it('keeps a saved SNF after the constants change', () => {
    const savedReading = { fatTenths: 40, snfTenths: 82, clrTenths: 280 };

    const input = evaluateText({ fat: '4', clr: '28' }, { settings: CLR_SETTINGS, savedReading });

    expect(input.reading.snfTenths).toBe(82);
  });

  it('asks for SNF to correct an entry that was saved without CLR', () => {
    const savedReading = { fatTenths: 40, snfTenths: 85, clrTenths: null };

    const input = evaluateText({}, { settings: CLR_SETTINGS, savedReading });

    expect(input.readingFields).toEqual(['fat', 'snf']);
  });
});
