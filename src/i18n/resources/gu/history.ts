import type { Translation } from '..';

export const history: Translation['history'] = {
  title: 'બધા વ્યવહાર',
  dates: 'તારીખો',
  allCustomers: 'બધા ગ્રાહકો',
  chooseCustomer: 'ગ્રાહક પસંદ કરો',
  noMatch: 'અહીં કંઈ લખેલું નથી',
  noMatchHint: 'તારીખો, પ્રકાર કે ગ્રાહક બદલીને જુઓ.',
  showEverything: 'બધું બતાવો',
  empty: 'હજી કંઈ લખેલું નથી',
  emptyHint: 'તમે લખશો તેમ દૂધ, પેમેન્ટ અને બિલ અહીં દેખાશે.',
  openToday: '“આજે” ખોલો',
  periods: {
    today: 'આજે',
    thisMonth: 'આ મહિનો',
    lastMonth: 'ગયો મહિનો',
    allDates: 'બધી તારીખો',
    custom: 'બીજી તારીખો',
  },
  types: { all: 'બધું', milkEntry: 'દૂધ', payment: 'પેમેન્ટ', adjustment: 'અન્ય', bill: 'બિલ' },
};
