import type { Translation } from '..';

export const history: Translation['history'] = {
  title: 'सर्व व्यवहार',
  dates: 'तारखा',
  allCustomers: 'सर्व ग्राहक',
  chooseCustomer: 'ग्राहक निवडा',
  noMatch: 'इथे एकही नोंद नाही',
  noMatchHint: 'तारखा, प्रकार किंवा ग्राहक बदलून पाहा.',
  showEverything: 'सर्व दाखवा',
  empty: 'अजून एकही नोंद नाही',
  emptyHint: 'तुम्ही नोंदवाल तसे दूध, पेमेंट आणि बिले इथे दिसतील.',
  openToday: '“आज” उघडा',
  periods: {
    today: 'आज',
    thisMonth: 'हा महिना',
    lastMonth: 'मागील महिना',
    allDates: 'सर्व तारखा',
    custom: 'इतर तारखा',
  },
  types: { all: 'सर्व', milkEntry: 'दूध', payment: 'पेमेंट', adjustment: 'इतर', bill: 'बिले' },
};
