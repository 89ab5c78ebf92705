import type { Translation } from '..';

export const history: Translation['history'] = {
  title: 'పాత లెక్కలు',
  dates: 'తేదీలు',
  allCustomers: 'కస్టమర్లందరూ',
  chooseCustomer: 'కస్టమర్‌ను ఎంచుకోండి',
  noMatch: 'ఇక్కడ ఏమీ రాయలేదు',
  noMatchHint: 'తేదీలు, రకం లేదా కస్టమర్‌ను మార్చి చూడండి.',
  showEverything: 'అన్నీ చూపండి',
  empty: 'ఇంకా ఏమీ రాయలేదు',
  emptyHint: 'మీరు రాసే పాలు, చెల్లింపులు, బిల్లులు ఇక్కడ కనిపిస్తాయి.',
  openToday: '“ఈరోజు” పేజీకి వెళ్లండి',
  periods: {
    today: 'ఈరోజు',
    thisMonth: 'ఈ నెల',
    lastMonth: 'గత నెల',
    allDates: 'అన్ని తేదీలు',
    custom: 'వేరే తేదీలు',
  },
  types: {
    all: 'అన్నీ',
    milkEntry: 'పాలు',
    payment: 'చెల్లింపులు',
    adjustment: 'ఇతర పద్దులు',
    bill: 'బిల్లులు',
  },
};
