import type { Translation } from '..';

export const history: Translation['history'] = {
  title: 'வரலாறு',
  dates: 'தேதிகள்',
  allCustomers: 'எல்லாரும்',
  chooseCustomer: 'வாடிக்கையாளர் தேர்வு',
  noMatch: 'இங்கே பதிவு எதுவும் இல்லை',
  noMatchHint: 'தேதி, வகை அல்லது வாடிக்கையாளரை மாற்றிப் பாருங்கள்.',
  showEverything: 'எல்லாம் காட்டு',
  empty: 'இன்னும் பதிவு எதுவும் இல்லை',
  emptyHint: 'நீங்கள் பதியும் பால், பணம், பில்கள் இங்கே தெரியும்.',
  openToday: '“இன்று” பக்கம் செல்',
  periods: {
    today: 'இன்று',
    thisMonth: 'இந்த மாதம்',
    lastMonth: 'போன மாதம்',
    allDates: 'எல்லாத் தேதியும்',
    custom: 'வேறு தேதி',
  },
  types: { all: 'எல்லாம்', milkEntry: 'பால்', payment: 'பணம்', adjustment: 'இதர', bill: 'பில்கள்' },
};
