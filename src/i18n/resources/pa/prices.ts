import type { Translation } from '..';

export const prices: Translation['prices'] = {
  title: 'ਦੁੱਧ ਦੇ ਆਮ ਰੇਟ',
  subtitle: 'ਸੇਵ ਹੋਈਆਂ ਐਂਟਰੀਆਂ ਦੇ ਰੇਟ ਨਹੀਂ ਬਦਲਣਗੇ',
  selling: 'ਜੋ ਦੁੱਧ ਵੇਚਦੇ ਹੋ',
  buying: 'ਜੋ ਦੁੱਧ ਖਰੀਦਦੇ ਹੋ',
  saved: 'ਰੇਟ ਸੇਵ ਹੋ ਗਏ',
  fields: {
    sellPricingMode: 'ਕਿਸ ਹਿਸਾਬ ਨਾਲ ਵੇਚਦੇ ਹੋ',
    buyPricingMode: 'ਕਿਸ ਹਿਸਾਬ ਨਾਲ ਖਰੀਦਦੇ ਹੋ',
    sellRate: 'ਵੇਚਣ ਦਾ ਰੇਟ (₹ ਪ੍ਰਤੀ ਲੀਟਰ)',
    buyRate: 'ਖਰੀਦ ਦਾ ਰੇਟ (₹ ਪ੍ਰਤੀ ਲੀਟਰ)',
    fatRate: 'ਫੈਟ ਦਾ ਰੇਟ (₹ ਪ੍ਰਤੀ 1 ਫੈਟ)',
    snfRate: 'SNF ਦਾ ਰੇਟ (₹ ਪ੍ਰਤੀ 1 SNF)',
    fatCoefficient: 'ਫੈਟ ਫੈਕਟਰ',
    snfOffset: 'ਜੋੜਨ ਵਾਲਾ ਅੰਕ',
  },
  examples: {
    fat: '{{fat}} ਫੈਟ ਵਾਲਾ ਦੁੱਧ {{rate}} ਪ੍ਰਤੀ ਲੀਟਰ ਪਵੇਗਾ।',
    fatSnf: '{{fat}} ਫੈਟ ਅਤੇ {{snf}} SNF ਵਾਲਾ ਦੁੱਧ {{rate}} ਪ੍ਰਤੀ ਲੀਟਰ ਪਵੇਗਾ।',
    snfFromClr: 'CLR {{clr}} ਅਤੇ ਫੈਟ {{fat}} ਨਾਲ SNF {{snf}} ਬਣਦਾ ਹੈ।',
  },
  calculator: {
    open: 'ਕਿਲੋ ਫੈਟ ਦੇ ਰੇਟ ਤੋਂ ਕੱਢੋ',
    label: '1 ਕਿਲੋ ਫੈਟ ਦਾ ਰੇਟ (₹)',
    hint: 'ਇਸ ਨਾਲ ਉੱਪਰ ਫੈਟ ਦਾ ਰੇਟ ਆਪੇ ਭਰ ਜਾਵੇਗਾ। ਇੱਕ ਲੀਟਰ ਦੁੱਧ 1.0296 ਕਿਲੋ ਗਿਣਿਆ ਜਾਂਦਾ ਹੈ।',
  },
  milkTypes: {
    title: 'ਗਾਂ ਅਤੇ ਮੱਝ ਦਾ ਦੁੱਧ',
    subtitle: 'ਦੋਵਾਂ ਦੀ ਐਂਟਰੀ ਅਤੇ ਰੇਟ ਵੱਖ-ਵੱਖ ਰੱਖੋ',
    cow: 'ਗਾਂ ਦਾ ਦੁੱਧ',
    buffalo: 'ਮੱਝ ਦਾ ਦੁੱਧ',
    fallbackHint: 'ਰੇਟ ਖਾਲੀ ਛੱਡੋਗੇ ਤਾਂ ਉੱਪਰਲਾ ਸਾਂਝਾ ਰੇਟ ਲੱਗੇਗਾ।',
  },
  snfFromClr: {
    title: 'CLR ਤੋਂ SNF',
    subtitle: 'SNF ਦੀ ਥਾਂ ਲੈਕਟੋਮੀਟਰ ਦੀ ਰੀਡਿੰਗ ਲਿਖੋ',
    formula: 'SNF = CLR ÷ 4 + ਫੈਟ × ਫੈਟ ਫੈਕਟਰ + ਜੋੜਨ ਵਾਲਾ ਅੰਕ',
    hint: 'ਭਾਰਤੀ ਸਟੈਂਡਰਡ 0.25 ਅਤੇ 0.44 ਹੈ। ਕਈ ਡੇਅਰੀਆਂ 0.21 ਅਤੇ 0.36 ਵਰਤਦੀਆਂ ਹਨ।',
    outOfRange: '0 ਤੋਂ 2 ਤੱਕ ਦਾ ਅੰਕ ਲਿਖੋ',
  },
  customRates: {
    title: 'ਗਾਹਕਾਂ ਦੇ ਵੱਖਰੇ ਰੇਟ ਵੀ ਬਦਲਣੇ ਹਨ?',
    message_one: '{{name}} ਦਾ ਵੱਖਰਾ ਰੇਟ ਹੈ। ਬਦਲਣ ’ਤੇ ਉਹ {{oldRate}} ਤੋਂ {{newRate}} ਹੋ ਜਾਵੇਗਾ।',
    message_other:
      '{{count}} ਗਾਹਕਾਂ ਦੇ ਵੱਖਰੇ ਰੇਟ ਹਨ। ਜਿਵੇਂ, ਬਦਲਣ ’ਤੇ {{name}} ਦਾ ਰੇਟ {{oldRate}} ਤੋਂ {{newRate}} ਹੋ ਜਾਵੇਗਾ।',
    move: 'ਓਨੇ ਹੀ ਫ਼ਰਕ ਨਾਲ ਬਦਲੋ',
    keep: 'ਉਹੀ ਰੇਟ ਰੱਖੋ',
  },
  summary: {
    empty: 'ਹਾਲੇ ਰੇਟ ਤੈਅ ਨਹੀਂ',
    sell: {
      flat: 'ਵਿਕਰੀ {{rate}}',
      fat: 'ਵਿਕਰੀ ਫੈਟ ’ਤੇ',
      fatSnf: 'ਵਿਕਰੀ ਫੈਟ ਅਤੇ SNF ’ਤੇ',
      chart: 'ਵਿਕਰੀ ਰੇਟ ਚਾਰਟ ਨਾਲ',
    },
    buy: {
      flat: 'ਖਰੀਦ {{rate}}',
      fat: 'ਖਰੀਦ ਫੈਟ ’ਤੇ',
      fatSnf: 'ਖਰੀਦ ਫੈਟ ਅਤੇ SNF ’ਤੇ',
      chart: 'ਖਰੀਦ ਰੇਟ ਚਾਰਟ ਨਾਲ',
    },
  },
};
