import type { Translation } from '..';

export const prices: Translation['prices'] = {
  title: 'સામાન્ય ભાવ',
  subtitle: 'સેવ કરેલી એન્ટ્રીના ભાવ બદલાતા નથી',
  selling: 'તમે વેચો છો તે દૂધ',
  buying: 'તમે ખરીદો છો તે દૂધ',
  saved: 'ભાવ સેવ થયા',
  fields: {
    sellPricingMode: 'વેચાણ ભાવની રીત',
    buyPricingMode: 'ખરીદ ભાવની રીત',
    sellRate: 'વેચાણ ભાવ (₹ લિટર દીઠ)',
    buyRate: 'ખરીદ ભાવ (₹ લિટર દીઠ)',
    fatRate: 'ફેટનો ભાવ (1.0 ફેટ દીઠ ₹)',
    snfRate: 'SNF નો ભાવ (1.0 SNF દીઠ ₹)',
    fatCoefficient: 'ફેટ ફેક્ટર',
    snfOffset: 'ઉમેરવાનો આંકડો',
  },
  examples: {
    fat: '{{fat}} ફેટના દૂધનો ભાવ લિટરે {{rate}} થાય.',
    fatSnf: '{{fat}} ફેટ અને {{snf}} SNF ના દૂધનો ભાવ લિટરે {{rate}} થાય.',
    snfFromClr: 'CLR {{clr}} અને ફેટ {{fat}} હોય તો SNF {{snf}} આવે.',
  },
  calculator: {
    open: 'કિલો ફેટનો ભાવ વાપરો',
    label: '1 કિલો ફેટનો ભાવ (₹)',
    hint: 'આના પરથી ઉપરનો ફેટનો ભાવ ભરાય છે. એક લિટર દૂધ 1.0296 કિલો ગણ્યું છે.',
  },
  milkTypes: {
    title: 'ગાય અને ભેંસનું દૂધ',
    subtitle: 'એન્ટ્રી અને ભાવ જુદાં રાખો',
    cow: 'ગાયનું દૂધ',
    buffalo: 'ભેંસનું દૂધ',
    fallbackHint: 'ભાવ ખાલી રાખશો તો ઉપરનો સામાન્ય ભાવ લાગશે.',
  },
  snfFromClr: {
    title: 'CLR પરથી SNF',
    subtitle: 'SNF ને બદલે લેક્ટોમીટરનું રીડિંગ લખો',
    formula: 'SNF = CLR ÷ 4 + ફેટ × ફેટ ફેક્ટર + ઉમેરવાનો આંકડો',
    hint: 'ભારતીય ધોરણ 0.25 અને 0.44 છે. ઘણી ડેરીઓ 0.21 અને 0.36 વાપરે છે.',
    outOfRange: '0 થી 2 સુધીનો આંકડો લખો',
  },
  customRates: {
    title: 'ગ્રાહકોના અલગ ભાવ પણ બદલવા છે?',
    message_one: '{{name}} નો ભાવ અલગ છે. બદલશો તો તે {{oldRate}} ને બદલે {{newRate}} થશે.',
    message_other:
      '{{count}} ગ્રાહકોના ભાવ અલગ છે. જેમ કે, બદલશો તો {{name}} નો ભાવ {{oldRate}} ને બદલે {{newRate}} થશે.',
    move: 'એટલા જ ફરકથી બદલો',
    keep: 'તેમના ભાવ એમ જ રાખો',
  },
  summary: {
    empty: 'હજી ભાવ નક્કી નથી',
    sell: {
      flat: 'વેચાણ {{rate}}',
      fat: 'વેચાણ ફેટ મુજબ',
      fatSnf: 'વેચાણ ફેટ અને SNF મુજબ',
      chart: 'વેચાણ ભાવપત્રક મુજબ',
    },
    buy: {
      flat: 'ખરીદી {{rate}}',
      fat: 'ખરીદી ફેટ મુજબ',
      fatSnf: 'ખરીદી ફેટ અને SNF મુજબ',
      chart: 'ખરીદી ભાવપત્રક મુજબ',
    },
  },
};
