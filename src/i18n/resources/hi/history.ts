import type { Translation } from '..';

export const history: Translation['history'] = {
  title: 'पुराना हिसाब',
  dates: 'तारीख़ें',
  allCustomers: 'सभी ग्राहक',
  chooseCustomer: 'ग्राहक चुनें',
  noMatch: 'यहाँ कुछ लिखा नहीं है',
  noMatchHint: 'दूसरी तारीख़, प्रकार या ग्राहक चुनकर देखें।',
  showEverything: 'सब दिखाएँ',
  empty: 'अभी कुछ लिखा नहीं है',
  emptyHint: 'दूध, भुगतान और बिल लिखने पर यहाँ दिखेंगे।',
  openToday: 'आज का पन्ना खोलें',
  periods: {
    today: 'आज',
    thisMonth: 'यह महीना',
    lastMonth: 'पिछला महीना',
    allDates: 'सभी तारीख़ें',
    custom: 'दूसरी तारीख़ें',
  },
  types: { all: 'सभी', milkEntry: 'दूध', payment: 'भुगतान', adjustment: 'दूसरी मदें', bill: 'बिल' },
};
