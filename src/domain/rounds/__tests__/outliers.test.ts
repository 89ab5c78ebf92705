import { EMPTY_ENTRY_TEXT, evaluateEntryInput } from '../../entryInput';
import { findOutliers } from '../outliers';

const RULES = {
  basis: { pricingMode: 'fatSnf', fatRateTenThousandths: 70_000, snfRateTenThousandths: 30_000 },
  settings: { isSnfFromClr: false },
};

function buildEntries(fatsTenths) {
  return fatsTenths.map(fatTenths => ({ quantityCentilitres: 1000, fatTenths, snfTenths: 90 }));
}

function findTextOutliers(typedText, overrides = {}) {
  const text = { ...EMPTY_ENTRY_TEXT, ...typedText };
  const input = evaluateEntryInput(text, RULES);
  const recentEntries = buildEntries([39, 40, 41]);
  return findOutliers({ input, text, activeFieldId: null, recentEntries, ...overrides });
}

it.each([
  [{ quantity: '20', fat: '4.9', snf: '8.4' }, {}],
  [{ quantity: '1' }, {}],
  [{ quantity: '100' }, { quantity: 1000 }],
  [{ fat: '5' }, { fat: 40 }],
  [{ fat: '3' }, { fat: 40 }],
  [{ snf: '8.3' }, { snf: 90 }],
])('compares %j with 10 L, fat 4.0 and SNF 9.0', (text, expectedMedians) => {
  expect(findTextOutliers(text)).toEqual(expectedMedians);
});

it('needs three recent entries', () => {
  expect(findTextOutliers({ fat: '9' }, { recentEntries: buildEntries([40, 40]) })).toEqual({});
});

it('ignores one earlier outlier', () => {
  const recentEntries = buildEntries([40, 120, 40]);

  expect(findTextOutliers({ fat: '4' }, { recentEntries })).toEqual({});
});

it.each([
  ['8', {}],
  ['8.0', { snf: 90 }],
  ['7', { snf: 90 }],
])('reports SNF "%s" in the active field only if no decimal can make it usual', (snf, expected) => {
  expect(findTextOutliers({ snf }, { activeFieldId: 'snf' })).toEqual(expected);
});
