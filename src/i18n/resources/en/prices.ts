export const prices = {
  title: 'Default prices',
  subtitle: 'Saved entries keep their rates',
  selling: 'Milk you sell',
  buying: 'Milk you buy',
  saved: 'Prices saved',
  fields: {
    sellPricingMode: 'How you charge',
    buyPricingMode: 'How you pay',
    sellRate: 'Selling price (₹ per litre)',
    buyRate: 'Buying price (₹ per litre)',
    fatRate: 'Fat rate (₹ per fat point)',
    snfRate: 'SNF rate (₹ per SNF point)',
    fatCoefficient: 'Fat factor',
    snfOffset: 'Added number',
  },
  examples: {
    fat: 'Milk with fat {{fat}} comes to {{rate}} a litre.',
    fatSnf: 'Milk with fat {{fat}} and SNF {{snf}} comes to {{rate}} a litre.',
    snfFromClr: 'CLR {{clr}} with fat {{fat}} gives SNF {{snf}}.',
  },
  calculator: {
    open: 'Use price per kg of fat',
    label: 'Price of 1 kg of fat (₹)',
    hint: 'Fills in the fat rate above. A litre of milk counts as 1.0296 kg.',
  },
  milkTypes: {
    title: 'Cow and buffalo milk',
    subtitle: 'Record and price them separately',
    cow: 'Cow milk',
    buffalo: 'Buffalo milk',
    fallbackHint: 'Leave a price empty to use the common price above.',
  },
  snfFromClr: {
    title: 'SNF from CLR',
    subtitle: 'Type the lactometer reading instead of SNF',
    formula: 'SNF = CLR ÷ 4 + fat × fat factor + added number',
    hint: 'The Indian standard is 0.25 and 0.44. Many dairies use 0.21 and 0.36.',
    outOfRange: 'Enter a number from 0 to 2',
  },
  customRates: {
    title: 'Change customers’ own rates too?',
    message_one: '{{name}} has their own rate. It would go from {{oldRate}} to {{newRate}}.',
    message_other:
      '{{count}} customers have their own rate. For example, {{name}} would go from {{oldRate}} to {{newRate}}.',
    move: 'Change by the same amount',
    keep: 'Keep their rates',
  },
  summary: {
    empty: 'No price set yet',
    sell: {
      flat: 'Sell {{rate}}',
      fat: 'Sell by fat',
      fatSnf: 'Sell by fat and SNF',
      chart: 'Sell by rate chart',
    },
    buy: {
      flat: 'Buy {{rate}}',
      fat: 'Buy by fat',
      fatSnf: 'Buy by fat and SNF',
      chart: 'Buy by rate chart',
    },
  },
};
