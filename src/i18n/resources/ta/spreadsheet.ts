import type { Translation } from '..';

export const spreadsheet: Translation['spreadsheet'] = {
  errors: {
    emptyFile: 'இந்த ஃபைல் காலியாக உள்ளது.',
    fileTooLarge: 'இந்த ஃபைல் மிகப் பெரியது. அட்டவணையை மட்டும் புதிய ஃபைலில் காப்பி செய்யுங்கள்.',
    legacyExcel:
      'இந்த Excel ஃபைல் பழையது (.xls), அல்லது இதற்கு பாஸ்வேர்டு உள்ளது. சாதாரண .xlsx ஃபைலாகச் சேமியுங்கள்.',
    pdf: 'PDF ஃபைலைப் படிக்க முடியாது. Excel (.xlsx) அல்லது CSV ஃபைலைத் தேர்வுசெய்யுங்கள்.',
    unsupportedFormat:
      'இந்த வகை ஃபைலைப் படிக்க முடியாது. Excel (.xlsx) அல்லது CSV ஃபைலைத் தேர்வுசெய்யுங்கள்.',
    invalidWorkbook:
      'இந்த ஃபைல் பழுதானது, அல்லது Excel ஃபைல் அல்ல. மீண்டும் .xlsx அல்லது CSV ஃபைலாகச் சேமியுங்கள்.',
    invalidEncoding:
      'இந்த ஃபைலின் எழுத்துகளைப் படிக்க முடியவில்லை. .xlsx அல்லது “CSV UTF-8” ஃபைலாகச் சேமியுங்கள்.',
    invalidQuotes: 'வரி {{rowNumber}}: தேவையில்லாத மேற்கோள் குறி (") உள்ளது. அதை நீக்கி மீண்டும் முயலுங்கள்.',
  },
};
