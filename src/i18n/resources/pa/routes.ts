import type { Translation } from '..';

export const routes: Translation['routes'] = {
  title: 'ਰੂਟ',
  subtitle: 'ਗਾਹਕਾਂ ਦੀ ਤਰਤੀਬ ਲਾਉਣ ਲਈ ਰੂਟ ਦਬਾਓ',
  routeCount_one: '{{count}} ਰੂਟ',
  routeCount_other: '{{count}} ਰੂਟ',
  add: 'ਰੂਟ ਜੋੜੋ',
  edit: 'ਰੂਟ ਬਦਲੋ',
  editNamed: '{{name}} ਬਦਲੋ',
  name: 'ਰੂਟ ਦਾ ਨਾਮ',
  namePlaceholder: 'ਗਲੀ, ਕਲੋਨੀ ਜਾਂ ਪਿੰਡ',
  saved: 'ਰੂਟ ਸੇਵ ਹੋ ਗਿਆ',
  deleted: 'ਰੂਟ ਮਿਟਾ ਦਿੱਤਾ',
  empty: {
    title: 'ਹਾਲੇ ਕੋਈ ਰੂਟ ਨਹੀਂ',
    message: 'ਰੂਟ ਵਿੱਚ ਗਾਹਕ ਉਸੇ ਤਰਤੀਬ ਨਾਲ ਦਿਸਦੇ ਹਨ, ਜਿਸ ਨਾਲ ਤੁਸੀਂ ਉਨ੍ਹਾਂ ਕੋਲ ਜਾਂਦੇ ਹੋ।',
  },
  delete: {
    title: 'ਰੂਟ {{name}} ਮਿਟਾਉਣਾ ਹੈ?',
    message_one: 'ਇਸ ਦਾ {{count}} ਗਾਹਕ “ਬਿਨਾਂ ਰੂਟ” ਵਿੱਚ ਚਲਾ ਜਾਵੇਗਾ। ਉਸ ਦਾ ਹਿਸਾਬ ਉਵੇਂ ਹੀ ਰਹੇਗਾ।',
    message_other: 'ਇਸ ਦੇ {{count}} ਗਾਹਕ “ਬਿਨਾਂ ਰੂਟ” ਵਿੱਚ ਚਲੇ ਜਾਣਗੇ। ਉਨ੍ਹਾਂ ਦਾ ਹਿਸਾਬ ਉਵੇਂ ਹੀ ਰਹੇਗਾ।',
  },
  order: {
    title: 'ਗਾਹਕਾਂ ਦੀ ਤਰਤੀਬ',
    hint: 'ਹੈਂਡਲ ਖਿੱਚ ਕੇ ਆਪਣੇ ਜਾਣ ਦੀ ਤਰਤੀਬ ਲਾਓ, ਜਾਂ ਨਾਮ ਦਬਾ ਕੇ ਤੀਰ ਵਰਤੋ।',
    saved: 'ਤਰਤੀਬ ਸੇਵ ਹੋ ਗਈ',
    position: '{{name}}, {{total}} ਵਿੱਚੋਂ ਨੰਬਰ {{position}}',
    moveUp: 'ਉੱਪਰ ਕਰੋ',
    moveDown: 'ਹੇਠਾਂ ਕਰੋ',
    emptyTitle: 'ਇੱਥੇ ਹਾਲੇ ਕੋਈ ਗਾਹਕ ਨਹੀਂ',
    emptyMessage: 'ਗਾਹਕ ਜੋੜਨ ਜਾਂ ਉਸ ਦਾ ਵੇਰਵਾ ਬਦਲਣ ਵੇਲੇ ਰੂਟ ਚੁਣੋ।',
    openCustomers: 'ਗਾਹਕ ਦੇਖੋ',
  },
};
