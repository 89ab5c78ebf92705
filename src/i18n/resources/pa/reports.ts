import type { Translation } from '..';

export const reports: Translation['reports'] = {
  noData: 'ਇਸ ਮਹੀਨੇ ਦਾ ਕੋਈ ਹਿਸਾਬ ਨਹੀਂ',
  noDataHint: 'ਜੋ ਦੁੱਧ ਅਤੇ ਪੇਮੈਂਟ ਤੁਸੀਂ ਲਿਖੋਗੇ, ਉਹ ਇੱਥੇ ਦਿਸਣਗੇ। ਹੋਰ ਮਹੀਨੇ ਲਈ ਤੀਰ ਦਬਾਓ।',
  chartHint: 'ਅੰਕੜਾ ਦੇਖਣ ਲਈ ਕੋਈ ਪੱਟੀ ਦਬਾਓ',
  thousands: '{{value}} ਹਜ਼ਾਰ',
  lakhs: '{{value}} ਲੱਖ',
  lastTwelveMonths: 'ਪਿਛਲੇ 12 ਮਹੀਨੇ',
  value: {
    title: 'ਦੁੱਧ ਦੀ ਰਕਮ',
    soldMore: 'ਖਰੀਦ ਨਾਲੋਂ ਵਿਕਰੀ ਵੱਧ',
    boughtMore: 'ਵਿਕਰੀ ਨਾਲੋਂ ਖਰੀਦ ਵੱਧ',
  },
  dues: {
    title: 'ਬਕਾਏ',
    top: 'ਅੱਜ ਦੇ ਸਭ ਤੋਂ ਵੱਡੇ ਬਕਾਏ',
    seeAll: 'ਸਾਰੇ ਦੇਖੋ',
    none: 'ਕੋਈ ਬਕਾਇਆ ਨਹੀਂ',
    noneHint: { toGet: 'ਕਿਸੇ ਤੋਂ ਪੈਸੇ ਲੈਣੇ ਨਹੀਂ ਰਹਿੰਦੇ।', toPay: 'ਕਿਸੇ ਦੇ ਪੈਸੇ ਦੇਣੇ ਨਹੀਂ ਰਹਿੰਦੇ।' },
    paidToday: 'ਪਿਛਲੀ ਪੇਮੈਂਟ ਅੱਜ',
    paidDaysAgo_one: 'ਪਿਛਲੀ ਪੇਮੈਂਟ {{count}} ਦਿਨ ਪਹਿਲਾਂ',
    paidDaysAgo_other: 'ਪਿਛਲੀ ਪੇਮੈਂਟ {{count}} ਦਿਨ ਪਹਿਲਾਂ',
    neverPaid: 'ਹਾਲੇ ਕੋਈ ਪੇਮੈਂਟ ਨਹੀਂ',
    remind: '{{name}} ਨੂੰ ਯਾਦ ਕਰਾਓ',
  },
  csv: {
    title: 'Excel ਲਈ ਫਾਈਲ ਬਣਾਓ',
    register: '{{month}} ਦੀ ਵਹੀ',
    registerName: 'ਵਹੀ',
    saveToPhone: 'ਫੋਨ ਵਿੱਚ ਸੇਵ ਕਰੋ',
    saved: 'ਫਾਈਲ ਸੇਵ ਹੋ ਗਈ',
    number: 'ਨੰ.',
    details: 'ਵੇਰਵਾ',
    lastPayment: 'ਪਿਛਲੀ ਪੇਮੈਂਟ',
  },
};
