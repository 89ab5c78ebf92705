import type { Translation } from '..';

export const spreadsheet: Translation['spreadsheet'] = {
  errors: {
    emptyFile: 'यह फ़ाइल खाली है।',
    fileTooLarge: 'यह फ़ाइल बहुत बड़ी है। सिर्फ़ टेबल को नई फ़ाइल में कॉपी करें।',
    legacyExcel: 'यह Excel फ़ाइल पुरानी (.xls) है या इस पर पासवर्ड है। इसे सादी .xlsx में सेव करें।',
    pdf: 'PDF नहीं पढ़ी जा सकती। Excel (.xlsx) या CSV फ़ाइल चुनें।',
    unsupportedFormat: 'इस तरह की फ़ाइल नहीं पढ़ी जा सकती। Excel (.xlsx) या CSV फ़ाइल चुनें।',
    invalidWorkbook: 'यह फ़ाइल खराब है या Excel की नहीं है। इसे फिर से .xlsx या CSV में सेव करें।',
    invalidEncoding: 'इस फ़ाइल के अक्षर पढ़े नहीं जा रहे। इसे .xlsx या “CSV UTF-8” में सेव करें।',
    invalidQuotes: 'लाइन {{rowNumber}} में फ़ालतू " का निशान है। उसे हटाकर फिर कोशिश करें।',
  },
};
