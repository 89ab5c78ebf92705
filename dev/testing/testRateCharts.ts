/** Fat 3.5 and 4.0 by SNF 8.0 and 8.5, from ₹34 to ₹37. */
export function buildRateChart(overrides = {}) {
  return {
    milkType: 'mixed',
    axes: 'fatSnf',
    fatStepsTenths: [35, 40],
    columnStepsTenths: [80, 85],
    ratesPaise: [
      [3400, 3500],
      [3600, 3700],
    ],
    ...overrides,
  };
}
