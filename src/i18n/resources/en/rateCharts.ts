import type { RateChartErrorCode } from '../../../domain/rateCharts/rateChartCells';

const errors: Record<RateChartErrorCode, string> = {
  headerMissing:
    'Row {{row}}, column {{column}}: this does not look like a rate chart. It needs columns headed Fat and Rate, or readings down the side and across the top.',
  ambiguousAxes:
    'Row {{row}}, column {{column}}: write Fat, SNF or CLR in this cell, to say which reading runs down the side.',
  fatInvalid:
    'Row {{row}}, column {{column}} has “{{text}}”. It needs a fat reading from 2.0 to 12.0.',
  snfInvalid:
    'Row {{row}}, column {{column}} has “{{text}}”. It needs an SNF reading from 6.0 to 11.0.',
  clrInvalid:
    'Row {{row}}, column {{column}} has “{{text}}”. It needs a CLR reading from 15 to 40.',
  rateInvalid: 'Row {{row}}, column {{column}} has “{{text}}”. It needs a rate, such as 35.50.',
  rateRepeated:
    'Row {{row}}, column {{column}}: this reading already has a different rate. Keep only one.',
  ratesMissing: 'Row {{row}}, column {{column}}: there are no rates under this heading.',
  headingMissing: 'Row {{row}}, column {{column}} has “{{text}}”, but this column has no heading.',
  milkTypeInvalid: 'Row {{row}}, column {{column}} has “{{text}}”. It needs Cow, Buffalo or Mixed.',
};

export const rateCharts = {
  errors,
  title: 'Rate charts',
  subtitle: 'Your dairy’s rate for each fat reading',
  fromDate: 'From {{date}}',
  startDate: 'Applies from',
  rateLabel: 'Rate (₹ per litre)',
  editHint: 'Rates are in ₹ per litre. Tap one to change it.',
  blankHint: 'If you leave it empty, each entry asks for the rate.',
  blankCell: 'No rate',
  saved: 'Rate chart saved',
  deleted: 'Rate chart deleted',
  milkTypes: { mixed: 'Other milk', cow: 'Cow milk', buffalo: 'Buffalo milk' },
  axes: { fat: 'Fat only', fatSnf: 'Fat + SNF', fatClr: 'Fat + CLR' },
  statuses: { upcoming: 'Upcoming', current: 'Current', superseded: 'Old' },
  pager: {
    label: '{{label}} · page {{page}} of {{pageCount}}',
    previous: 'Previous columns',
    next: 'Next columns',
  },
  empty: {
    title: 'No rate chart yet',
    message: 'Import your dairy’s Excel or CSV file, or make a chart from a base rate.',
  },
  import: { action: 'Import file', failed: 'The chart was not imported' },
  irregular: {
    title_one: '{{count}} rate drops or jumps',
    title_other: '{{count}} rates drop or jump',
    subtitle: 'Used as written. Tap to check each.',
    label: 'Unusual rate',
  },
  preview: {
    title: 'Check the chart',
    otherMilkHint: 'Used for any milk that has no chart of its own.',
    severalCharts: 'The file has a chart for each milk. All of them will be saved.',
    enablesMilkTypes:
      'The file has a chart for each milk. Saving turns on cow and buffalo milk; then choose the milk of each farmer.',
  },
  replace: { title: 'Replace the chart from {{date}}?', confirm: 'Replace' },
  delete: {
    title: 'Delete this chart?',
    message: 'Saved entries keep their rates. New entries use the earlier chart, if there is one.',
  },
  buyingMode: {
    title: 'Buy milk by the rate chart?',
    message: 'New purchases take their rate from the chart, unless a farmer has their own pricing.',
    confirm: 'Buy by rate chart',
    cancel: 'Not now',
    current: 'You now pay: {{mode}}',
  },
  revision: {
    title: 'Raise or lower all rates',
    raise: 'Raise',
    lower: 'Lower',
    amount: 'By how much (₹ per litre)',
    result: 'Rates will be {{range}}',
  },
  generator: {
    title: 'Make a chart',
    subtitle: 'From a base rate and steps',
    axes: 'The rate depends on',
    baseRate: 'Base rate (₹ per litre)',
    baseReading: '{{reading}} that gets the base rate',
    increments: {
      fat: 'Change for each 0.1 fat (₹)',
      snf: 'Change for each 0.1 SNF (₹)',
      clr: 'Change for each 1 CLR (₹)',
    },
    minimum: '{{reading}} from',
    maximum: '{{reading}} up to',
    reversedRange: 'Must not be below the first reading',
    preview: 'Preview',
  },
};
