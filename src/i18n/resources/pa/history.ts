import type { Translation } from '..';

export const history: Translation['history'] = {
  title: 'ਪਿਛਲਾ ਹਿਸਾਬ',
  dates: 'ਤਰੀਕਾਂ',
  allCustomers: 'ਸਾਰੇ ਗਾਹਕ',
  chooseCustomer: 'ਗਾਹਕ ਚੁਣੋ',
  noMatch: 'ਇੱਥੇ ਕੁਝ ਦਰਜ ਨਹੀਂ',
  noMatchHint: 'ਹੋਰ ਤਰੀਕਾਂ, ਹੋਰ ਕਿਸਮ ਜਾਂ ਹੋਰ ਗਾਹਕ ਚੁਣ ਕੇ ਦੇਖੋ।',
  showEverything: 'ਸਭ ਦਿਖਾਓ',
  empty: 'ਹਾਲੇ ਕੁਝ ਦਰਜ ਨਹੀਂ',
  emptyHint: 'ਜੋ ਦੁੱਧ, ਪੇਮੈਂਟ ਅਤੇ ਬਿੱਲ ਤੁਸੀਂ ਦਰਜ ਕਰੋਗੇ, ਉਹ ਇੱਥੇ ਦਿਸਣਗੇ।',
  openToday: '“ਅੱਜ” ’ਤੇ ਜਾਓ',
  periods: {
    today: 'ਅੱਜ',
    thisMonth: 'ਇਹ ਮਹੀਨਾ',
    lastMonth: 'ਪਿਛਲਾ ਮਹੀਨਾ',
    allDates: 'ਸਾਰੀਆਂ ਤਰੀਕਾਂ',
    custom: 'ਹੋਰ ਤਰੀਕਾਂ',
  },
  types: { all: 'ਸਾਰੇ', milkEntry: 'ਦੁੱਧ', payment: 'ਪੇਮੈਂਟ', adjustment: 'ਆਈਟਮਾਂ', bill: 'ਬਿੱਲ' },
};
