import type { Translation } from '..';

export const spreadsheet: Translation['spreadsheet'] = {
  errors: {
    emptyFile: 'ਇਹ ਫਾਈਲ ਖਾਲੀ ਹੈ।',
    fileTooLarge: 'ਇਹ ਫਾਈਲ ਬਹੁਤ ਵੱਡੀ ਹੈ। ਸਿਰਫ਼ ਟੇਬਲ ਨੂੰ ਨਵੀਂ ਫਾਈਲ ਵਿੱਚ ਕਾਪੀ ਕਰੋ।',
    legacyExcel:
      'ਇਹ Excel ਫਾਈਲ ਪੁਰਾਣੀ (.xls) ਹੈ ਜਾਂ ਇਸ ’ਤੇ ਪਾਸਵਰਡ ਲੱਗਾ ਹੈ। ਇਸ ਨੂੰ ਸਾਦੀ .xlsx ਫਾਈਲ ਵਜੋਂ ਸੇਵ ਕਰੋ।',
    pdf: 'PDF ਪੜ੍ਹੀ ਨਹੀਂ ਜਾ ਸਕਦੀ। Excel (.xlsx) ਜਾਂ CSV ਫਾਈਲ ਚੁਣੋ।',
    unsupportedFormat: 'ਇਸ ਕਿਸਮ ਦੀ ਫਾਈਲ ਪੜ੍ਹੀ ਨਹੀਂ ਜਾ ਸਕਦੀ। Excel (.xlsx) ਜਾਂ CSV ਫਾਈਲ ਚੁਣੋ।',
    invalidWorkbook: 'ਇਹ ਫਾਈਲ ਖਰਾਬ ਹੈ ਜਾਂ Excel ਦੀ ਨਹੀਂ ਹੈ। ਇਸ ਨੂੰ ਦੁਬਾਰਾ .xlsx ਜਾਂ CSV ਵਜੋਂ ਸੇਵ ਕਰੋ।',
    invalidEncoding: 'ਇਸ ਫਾਈਲ ਦੇ ਅੱਖਰ ਪੜ੍ਹੇ ਨਹੀਂ ਜਾ ਰਹੇ। ਇਸ ਨੂੰ .xlsx ਜਾਂ “CSV UTF-8” ਵਜੋਂ ਸੇਵ ਕਰੋ।',
    invalidQuotes: 'ਲਾਈਨ {{rowNumber}} ਵਿੱਚ ਇੱਕ ਵਾਧੂ ਪੁੱਠਾ ਕੌਮਾ (") ਹੈ। ਉਸ ਨੂੰ ਹਟਾ ਕੇ ਫਿਰ ਕੋਸ਼ਿਸ਼ ਕਰੋ।',
  },
};
