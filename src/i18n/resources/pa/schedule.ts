import type { Translation } from '..';

export const schedule: Translation['schedule'] = {
  title: 'ਬੱਝਵਾਂ ਦੁੱਧ ਅਤੇ ਨਾਗੇ',
  notSet: 'ਤੈਅ ਨਹੀਂ',
  saved: 'ਸੇਵ ਹੋ ਗਿਆ',
  usual: {
    title: 'ਬੱਝਵਾਂ ਦੁੱਧ',
    hint: '“ਸਭ ਦੀ ਐਂਟਰੀ” ਵਿੱਚ ਇੰਨਾ ਦੁੱਧ ਆਪੇ ਭਰਿਆ ਆਵੇਗਾ। ਨਾ ਲਿਖੋਗੇ ਤਾਂ ਪਿਛਲੀ ਐਂਟਰੀ ਜਿੰਨਾ ਆਵੇਗਾ।',
    frequency: 'ਕਦੋਂ-ਕਦੋਂ',
    weekdays: 'ਦੁੱਧ ਦੇ ਦਿਨ',
    frequencies: { daily: 'ਰੋਜ਼', alternateDays: 'ਇੱਕ ਦਿਨ ਛੱਡ ਕੇ', weekdays: 'ਕੁਝ ਦਿਨ' },
    nextDelivery: 'ਦੁੱਧ ਦਾ ਅਗਲਾ ਦਿਨ',
    tomorrow: 'ਭਲਕੇ',
    weekdayRequired: 'ਘੱਟੋ-ਘੱਟ ਇੱਕ ਦਿਨ ਚੁਣੋ',
  },
  away: {
    title: 'ਨਾਗੇ',
    hint: 'ਗਾਹਕ ਦੇ ਨਾਗੇ ਵਾਲੇ ਦਿਨਾਂ ਵਿੱਚ “ਸਭ ਦੀ ਐਂਟਰੀ” ਵਿੱਚ 0 ਦਿਸੇਗਾ।',
    add: 'ਨਾਗਾ ਲਿਖੋ',
    dayCount_one: '{{count}} ਦਿਨ ਦੁੱਧ ਨਹੀਂ',
    dayCount_other: '{{count}} ਦਿਨ ਦੁੱਧ ਨਹੀਂ',
    resumeDate: 'ਦੁੱਧ {{date}} ਤੋਂ ਫਿਰ ਸ਼ੁਰੂ ਹੋਵੇਗਾ',
    current: 'ਨਾਗਾ ਚੱਲ ਰਿਹਾ ਹੈ',
    upcoming: '{{date}} ਤੋਂ ਨਾਗਾ',
    remove: '{{dates}} ਹਟਾਓ',
    removed: 'ਨਾਗਾ ਹਟਾ ਦਿੱਤਾ',
  },
};
