import type { Translation } from '..';

export const onboarding: Translation['onboarding'] = {
  tagline: 'ਤੁਹਾਡੀ ਦੁੱਧ ਦੀ ਵਹੀ, ਪੈਸੇ-ਪੈਸੇ ਦਾ ਸਹੀ ਹਿਸਾਬ।\nਇੰਟਰਨੈੱਟ ਬਿਨਾਂ ਵੀ ਚੱਲਦੀ ਹੈ।',
  chooseLanguage: 'ਆਪਣੀ ਭਾਸ਼ਾ ਚੁਣੋ',
  progress: 'ਕਦਮ {{step}} / {{stepCount}}',
  skip: 'ਛੱਡੋ',
  finish: 'ਸ਼ੁਰੂ ਕਰੋ',
  name: {
    title: 'ਤੁਹਾਡੇ ਕਾਰੋਬਾਰ ਦਾ ਨਾਮ ਕੀ ਹੈ?',
    message: 'ਇਹ ਨਾਮ ਤੁਹਾਡੇ ਬਿੱਲਾਂ ’ਤੇ ਛਪੇਗਾ।',
    placeholder: 'ਜਿਵੇਂ, ਗਿੱਲ ਡੇਅਰੀ',
  },
  prices: {
    title: 'ਤੁਹਾਡਾ ਦੁੱਧ ਦਾ ਰੇਟ',
    message: 'ਇਸ ਨੂੰ ਬਾਅਦ ਵਿੱਚ ਬਦਲ ਸਕਦੇ ਹੋ, ਜਾਂ ਕਿਸੇ ਵੀ ਗਾਹਕ ਦਾ ਵੱਖਰਾ ਰੇਟ ਰੱਖ ਸਕਦੇ ਹੋ।',
    isBuying: 'ਅਸੀਂ ਕਿਸਾਨਾਂ ਤੋਂ ਦੁੱਧ ਖਰੀਦਦੇ ਹਾਂ',
    chartHint: 'ਪਹਿਲਾਂ ਆਪਣੇ ਕਿਸਾਨ ਜੋੜੋ। ਫਿਰ ਐਪ ਤੁਹਾਡਾ ਰੇਟ ਚਾਰਟ ਮੰਗੇਗੀ।',
  },
};
