import type { Translation } from '..';

export const history: Translation['history'] = {
  title: 'पूरा हिसाब',
  dates: 'तारीखें',
  allCustomers: 'सभी ग्राहक',
  chooseCustomer: 'ग्राहक चुनें',
  noMatch: 'यहाँ कुछ लिखा नहीं है',
  noMatchHint: 'दूसरी तारीख, प्रकार या ग्राहक चुनकर देखें।',
  showEverything: 'सब दिखाएँ',
  empty: 'अभी कुछ लिखा नहीं है',
  emptyHint: 'दूध, भुगतान और बिल लिखने पर यहाँ दिखेंगे।',
  openToday: 'आज का पन्ना खोलें',
  periods: {
    today: 'आज',
    thisMonth: 'यह महीना',
    lastMonth: 'पिछला महीना',
    allDates: 'सभी तारीखें',
    custom: 'दूसरी तारीखें',
  },
  types: { all: 'सभी', milkEntry: 'दूध', payment: 'भुगतान', adjustment: 'अन्य', bill: 'बिल' },
};
