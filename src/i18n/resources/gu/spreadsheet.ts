import type { Translation } from '..';

export const spreadsheet: Translation['spreadsheet'] = {
  errors: {
    emptyFile: 'આ ફાઇલ ખાલી છે.',
    fileTooLarge: 'આ ફાઇલ બહુ મોટી છે. ફક્ત ટેબલ નવી ફાઇલમાં કોપી કરો.',
    legacyExcel: 'આ Excel ફાઇલ જૂની (.xls) છે અથવા તેમાં પાસવર્ડ છે. તેને સાદી .xlsx ફાઇલ તરીકે સેવ કરો.',
    pdf: 'PDF વાંચી શકાતી નથી. Excel (.xlsx) કે CSV ફાઇલ પસંદ કરો.',
    unsupportedFormat: 'આ પ્રકારની ફાઇલ વાંચી શકાતી નથી. Excel (.xlsx) કે CSV ફાઇલ પસંદ કરો.',
    invalidWorkbook: 'આ ફાઇલ બગડેલી છે અથવા Excel ની નથી. તેને ફરી .xlsx કે CSV તરીકે સેવ કરો.',
    invalidEncoding: 'આ ફાઇલના અક્ષરો વાંચી શકાતા નથી. તેને .xlsx કે “CSV UTF-8” તરીકે સેવ કરો.',
    invalidQuotes: 'લાઇન {{rowNumber}} માં વધારાનું અવતરણ ચિહ્ન (") છે. તે કાઢીને ફરી પ્રયાસ કરો.',
  },
};
