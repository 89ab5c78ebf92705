import type { Translation } from '..';

export const storage: Translation['storage'] = {
  errors: {
    diskFull: 'ਕੁਝ ਸੇਵ ਨਹੀਂ ਹੋਇਆ: ਫੋਨ ਦੀ ਮੈਮਰੀ ਭਰੀ ਹੋਈ ਹੈ। ਥੋੜ੍ਹੀ ਥਾਂ ਖਾਲੀ ਕਰਕੇ ਫਿਰ ਕੋਸ਼ਿਸ਼ ਕਰੋ।',
    openFailed: 'ਤੁਹਾਡੀ ਵਹੀ ਨਹੀਂ ਖੁੱਲ੍ਹ ਸਕੀ। ਕੁਝ ਵੀ ਮਿਟਿਆ ਨਹੀਂ।',
    schemaTooNew: 'ਪਹਿਲਾਂ ਐਪ ਅੱਪਡੇਟ ਕਰੋ। ਇਹ ਵਹੀ ਨਵੇਂ ਵਰਜ਼ਨ ਨਾਲ ਸੇਵ ਹੋਈ ਹੈ।',
    statementFailed: 'ਫੋਨ ਦੀ ਮੈਮਰੀ ਵਿੱਚ ਦਿੱਕਤ ਆਈ। ਕੁਝ ਵੀ ਨਹੀਂ ਬਦਲਿਆ। ਫਿਰ ਕੋਸ਼ਿਸ਼ ਕਰੋ।',
  },
};
