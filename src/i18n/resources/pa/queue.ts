import type { Translation } from '..';

export const queue: Translation['queue'] = {
  title: 'ਕਿਸਾਨਾਂ ਦੀ ਲਾਈਨ',
  farmers: 'ਕਿਸਾਨ',
  number: 'ਨੰਬਰ',
  typeNumber: 'ਕਿਸਾਨ ਦਾ ਨੰਬਰ ਲਿਖੋ',
  unknownNumber: 'ਇਸ ਨੰਬਰ ਦਾ ਕੋਈ ਕਿਸਾਨ ਨਹੀਂ',
  findFarmer: 'ਕਿਸਾਨ ਲੱਭੋ',
  alreadyRecorded: 'ਪਹਿਲਾਂ ਹੀ {{litres}} ਦਰਜ',
  usually: 'ਅਕਸਰ {{value}}',
  saved: '{{name}} ਦੀ ਐਂਟਰੀ ਸੇਵ ਹੋਈ',
  pending: 'ਹਾਲੇ ਨਹੀਂ ਆਏ',
  allRecorded: 'ਸਾਰੇ ਕਿਸਾਨ ਆ ਚੁੱਕੇ ਹਨ।',
  latestEntries: 'ਤਾਜ਼ਾ ਐਂਟਰੀਆਂ',
  empty: {
    title: 'ਹਾਲੇ ਕੋਈ ਕਿਸਾਨ ਨਹੀਂ',
    message: 'ਗਾਹਕ ਜੋੜਨ ਵੇਲੇ “ਕਿਸਾਨ” ਚੁਣੋ। ਫਿਰ ਇੱਥੇ ਉਨ੍ਹਾਂ ਦੇ ਨੰਬਰ ਨਾਲ ਦੁੱਧ ਲਵੋ।',
    action: 'ਕਿਸਾਨ ਜੋੜੋ',
  },
};
