import type { Translation } from '..';

export const entries: Translation['entries'] = {
  balanceAfter: 'આ પછીની બાકી',
  milk: {
    kind: 'વેચાણ કે ખરીદી',
    saved: '{{name}} નું {{litres}} સેવ થયું',
    sendSlip: 'પાવતી મોકલો',
  },
  rate: {
    label: 'લિટરનો ભાવ',
    typed: '{{rate}} ને બદલે તમે લખેલો',
    reset: 'ગણતરી મુજબનો ભાવ વાપરો',
    chartCell: 'ભાવપત્રક મુજબ: {{cell}}',
    outsideChart: 'ભાવપત્રકમાં આ દૂધનો ભાવ નથી. ભાવ લખો.',
    firstPrice: 'તમારો લિટરનો ભાવ લખો. તે આવતી વખત માટે સેવ રહેશે.',
  },
  duplicate: {
    message: 'આ ટંકમાં {{amount}} નું {{litres}} દૂધ પહેલેથી લખેલું છે.',
    replace: 'જૂની એન્ટ્રી બદલો',
    add: 'બીજી એન્ટ્રી ઉમેરો',
    replaced: 'એન્ટ્રી બદલાઈ',
  },
  payment: {
    title: 'પેમેન્ટ',
    directions: { received: 'તમને મળ્યા', paid: 'તમે ચૂકવ્યા' },
    fullDue: 'પૂરી બાકી {{amount}}',
    mode: 'પેમેન્ટની રીત',
    note: 'નોંધ',
    showQr: 'UPI QR',
    scanToPay: 'કોઈ પણ UPI એપથી સ્કેન કરો',
    saveAfterScan: 'પૈસા આવી જાય પછી પેમેન્ટ સેવ કરો.',
    upiIdMissing: 'અહીં QR કોડ બતાવવા સેટિંગમાં તમારું UPI ID લખો.',
    saved: { received: '{{name}} પાસેથી {{amount}} મળ્યા', paid: '{{name}} ને {{amount}} ચૂકવ્યા' },
  },
  adjustment: {
    title: 'અન્ય વ્યવહાર',
    kinds: {
      buyer: { charge: 'બિલમાં ઉમેરો', credit: 'બિલમાંથી બાદ' },
      seller: { charge: 'પગારમાંથી કાપો', credit: 'પગારમાં ઉમેરો' },
    },
    label: 'શેના માટે?',
    labels: {
      ghee: 'ઘી',
      paneer: 'પનીર',
      curd: 'દહીં',
      cattleFeed: 'દાણ',
      bonus: 'બોનસ',
      discount: 'ડિસ્કાઉન્ટ',
    },
    saved: 'સેવ થયું: {{label}}, {{amount}}',
  },
  day: { empty: 'આ દિવસે કંઈ નથી' },
};
