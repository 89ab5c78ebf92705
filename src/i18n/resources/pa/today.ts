import type { Translation } from '..';

export const today: Translation['today'] = {
  returnToToday: 'ਅੱਜ ’ਤੇ ਮੁੜੋ',
  progress_one: '/ {{count}} ਗਾਹਕ ਹੋ ਗਿਆ',
  progress_other: '/ {{count}} ਗਾਹਕ ਹੋ ਗਏ',
  litresNeeded: 'ਇਸ ਗੇੜੇ ਵਿੱਚ {{litres}} ਲੱਗੇਗਾ',
  litresRemaining: '{{litres}} ਦੇਣਾ ਰਹਿੰਦਾ',
  litresDelivered: '{{litres}} ਦੇ ਦਿੱਤਾ',
  queue: 'ਲਾਈਨ',
  onRoute: 'ਇਸ ਰੂਟ ’ਤੇ',
  changeOrder: 'ਤਰਤੀਬ ਬਦਲੋ',
  unsaved: 'ਸੇਵ ਨਹੀਂ ਹੋਈ',
  unsavedCount_one: '{{count}} ਲਿਖੀ ਐਂਟਰੀ ਸੇਵ ਨਹੀਂ ਹੋਈ',
  unsavedCount_other: '{{count}} ਲਿਖੀਆਂ ਐਂਟਰੀਆਂ ਸੇਵ ਨਹੀਂ ਹੋਈਆਂ',
  status: {
    pending: 'ਐਂਟਰੀ ਰਹਿੰਦੀ ਹੈ',
    skipped: 'ਦੁੱਧ ਨਹੀਂ',
    away: '{{date}} ਤੱਕ ਨਾਗਾ',
    notScheduled: 'ਦੁੱਧ ਦਾ ਦਿਨ ਨਹੀਂ',
  },
  noCustomers: {
    title: 'ਪਹਿਲਾ ਗਾਹਕ ਜੋੜੋ',
    message: 'ਜਿਸ ਨੂੰ ਤੁਸੀਂ ਦੁੱਧ ਵੇਚਦੇ ਹੋ ਜਾਂ ਜਿਸ ਤੋਂ ਖਰੀਦਦੇ ਹੋ। ਸ਼ੁਰੂ ਕਰਨ ਲਈ ਨਾਮ ਹੀ ਕਾਫ਼ੀ ਹੈ।',
  },
  emptyRoute: {
    title: 'ਇਸ ਰੂਟ ’ਤੇ ਕੋਈ ਨਹੀਂ',
    message: 'ਇੱਥੇ ਗਾਹਕ ਜੋੜੋ, ਜਾਂ ਹੋਰ ਰੂਟ ਜਾਂ ਸ਼ਿਫਟ ਚੁਣੋ।',
  },
};
