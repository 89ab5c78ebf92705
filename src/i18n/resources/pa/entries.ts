import type { Translation } from '..';

export const entries: Translation['entries'] = {
  balanceAfter: 'ਇਸ ਮਗਰੋਂ ਬਕਾਇਆ',
  milk: {
    kind: 'ਵਿਕਰੀ ਜਾਂ ਖਰੀਦ',
    saved: '{{name}} ਦਾ {{litres}} ਦੁੱਧ ਸੇਵ ਹੋ ਗਿਆ',
    sendSlip: 'ਪਰਚੀ ਭੇਜੋ',
  },
  rate: {
    label: 'ਰੇਟ ਪ੍ਰਤੀ ਲੀਟਰ',
    typed: '{{rate}} ਦੀ ਥਾਂ ਖੁਦ ਲਿਖਿਆ',
    reset: 'ਹਿਸਾਬ ਨਾਲ ਬਣਦਾ ਰੇਟ ਲਾਓ',
    chartCell: 'ਚਾਰਟ ਵਿੱਚ {{cell}} ’ਤੇ',
    outsideChart: 'ਚਾਰਟ ਵਿੱਚ ਇਸ ਦੁੱਧ ਦਾ ਰੇਟ ਨਹੀਂ ਹੈ। ਰੇਟ ਲਿਖੋ।',
    firstPrice: 'ਆਪਣਾ ਇੱਕ ਲੀਟਰ ਦਾ ਰੇਟ ਲਿਖੋ। ਇਹ ਅਗਲੀ ਵਾਰ ਲਈ ਸੇਵ ਰਹੇਗਾ।',
  },
  duplicate: {
    message: 'ਇਸ ਸ਼ਿਫਟ ਵਿੱਚ {{amount}} ਦਾ {{litres}} ਦੁੱਧ ਪਹਿਲਾਂ ਹੀ ਦਰਜ ਹੈ।',
    replace: 'ਉਸ ਨੂੰ ਬਦਲੋ',
    add: 'ਇੱਕ ਹੋਰ ਐਂਟਰੀ ਜੋੜੋ',
    replaced: 'ਐਂਟਰੀ ਬਦਲ ਦਿੱਤੀ',
  },
  payment: {
    title: 'ਪੇਮੈਂਟ',
    directions: { received: 'ਤੁਹਾਨੂੰ ਮਿਲੇ', paid: 'ਤੁਸੀਂ ਦਿੱਤੇ' },
    fullDue: 'ਪੂਰਾ ਬਕਾਇਆ {{amount}}',
    mode: 'ਪੇਮੈਂਟ ਦਾ ਤਰੀਕਾ',
    note: 'ਨੋਟ',
    showQr: 'UPI QR',
    scanToPay: 'ਕਿਸੇ ਵੀ UPI ਐਪ ਨਾਲ ਸਕੈਨ ਕਰੋ',
    saveAfterScan: 'ਪੈਸੇ ਆ ਜਾਣ ਤਾਂ ਪੇਮੈਂਟ ਸੇਵ ਕਰੋ।',
    upiIdMissing: 'ਇੱਥੇ QR ਕੋਡ ਦਿਖਾਉਣ ਲਈ ਸੈਟਿੰਗ ਵਿੱਚ ਆਪਣੀ UPI ID ਲਿਖੋ।',
    saved: { received: '{{name}} ਤੋਂ {{amount}} ਮਿਲੇ', paid: '{{name}} ਨੂੰ {{amount}} ਦਿੱਤੇ' },
  },
  adjustment: {
    title: 'ਹੋਰ ਆਈਟਮ',
    kinds: {
      buyer: { charge: 'ਬਿੱਲ ਵਿੱਚ ਜੋੜੋ', credit: 'ਬਿੱਲ ’ਚੋਂ ਘਟਾਓ' },
      seller: { charge: 'ਪੇਮੈਂਟ ’ਚੋਂ ਕੱਟੋ', credit: 'ਪੇਮੈਂਟ ਵਿੱਚ ਜੋੜੋ' },
    },
    label: 'ਕਿਸ ਚੀਜ਼ ਦੇ ਪੈਸੇ?',
    labels: {
      ghee: 'ਘਿਓ',
      paneer: 'ਪਨੀਰ',
      curd: 'ਦਹੀਂ',
      cattleFeed: 'ਫੀਡ',
      bonus: 'ਬੋਨਸ',
      discount: 'ਛੋਟ',
    },
    saved: 'ਸੇਵ ਹੋ ਗਿਆ: {{label}}, {{amount}}',
  },
  day: { empty: 'ਇਸ ਦਿਨ ਕੁਝ ਦਰਜ ਨਹੀਂ' },
};
