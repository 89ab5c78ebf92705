import fc from 'fast-check';

import { calculateAmountPaise, calculateRatePaise, calculateSnfTenths } from '../pricing';

describe('calculateAmountPaise', () => {
  it.each([
    [833, 4950, 41_234],
    [25, 3230, 808],
    [410, 4525, 18_553],
    [225, 6422, 14_450],
  ])('prices %d centilitres at %d paise as %d paise', (centilitres, ratePaise, expectedPaise) => {
    expect(calculateAmountPaise(centilitres, ratePaise)).toBe(expectedPaise);
  });

  it('matches a BigInt reference for every valid quantity and rate', () => {
    const quantities = fc.integer({ min: 1, max: 50_000 });
    const rates = fc.integer({ min: 1, max: 1_000_000 });

    fc.assert(
      fc.property(quantities, rates, (centilitres, ratePaise) => {
        const expectedPaise = (BigInt(centilitres) * BigInt(ratePaise) + 50n) / 100n;
        expect(calculateAmountPaise(centilitres, ratePaise)).toBe(Number(expectedPaise));
      }),
      { numRuns: 2000 },
    );
  });
});

describe('calculateRatePaise', () => {
  it.each([
    [43, 72_500, 3118],
    [61, 72_500, 4423],
    [60, 87_516, 5251],
  ])(
    'prices fatTenths %d at fatRate %d as %d paise',
    (fatTenths, fatRateTenThousandths, expected) => {
      expect(calculateRatePaise({ mode: 'fat', fatRateTenThousandths }, { fatTenths })).toBe(
        expected,
      );
    },
  );

  it('rounds once, after adding the fat and SNF parts', () => {
    const formula = {
      mode: 'fatSnf',
      fatRateTenThousandths: 38_862,
      snfRateTenThousandths: 25_908,
    };

    expect(calculateRatePaise(formula, { fatTenths: 35, snfTenths: 85 })).toBe(3562);
  });

  it('matches a BigInt reference for every valid reading and price', () => {
    const pointRates = fc.integer({ min: 1, max: 1_000_000 });
    const formulas = fc.record({
      mode: fc.constant('fatSnf'),
      fatRateTenThousandths: pointRates,
      snfRateTenThousandths: pointRates,
    });
    const readings = fc.record({
      fatTenths: fc.integer({ min: 20, max: 120 }),
      snfTenths: fc.integer({ min: 60, max: 110 }),
    });

    fc.assert(
      fc.property(formulas, readings, (formula, reading) => {
        const fatUnits = BigInt(reading.fatTenths) * BigInt(formula.fatRateTenThousandths);
        const snfUnits = BigInt(reading.snfTenths) * BigInt(formula.snfRateTenThousandths);
        expect(calculateRatePaise(formula, reading)).toBe(
          Number((fatUnits + snfUnits + 500n) / 1000n),
        );
      }),
      { numRuns: 2000 },
    );
  });

  it('names the reading that the formula needs', () => {
    expect(() => calculateRatePaise({ mode: 'fat', fatRateTenThousandths: 70_000 }, {})).toThrow(
      'reading.fatTenths',
    );
  });
});

describe('calculateSnfTenths', () => {
  it.each([
    [25, 44, 84],
    [21, 36, 82],
  ])(
    'converts CLR 28 at fat 4.0 with constants %d and %d to %d',
    (fatCoefficientHundredths, snfOffsetHundredths, expected) => {
      expect(calculateSnfTenths({ fatCoefficientHundredths, snfOffsetHundredths }, 40, 280)).toBe(
        expected,
      );
    },
  );
});
