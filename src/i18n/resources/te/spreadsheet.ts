import type { Translation } from '..';

export const spreadsheet: Translation['spreadsheet'] = {
  errors: {
    emptyFile: 'ఈ ఫైల్ ఖాళీగా ఉంది.',
    fileTooLarge: 'ఈ ఫైల్ మరీ పెద్దది. పట్టికను మాత్రమే కొత్త ఫైల్‌లోకి కాపీ చేయండి.',
    legacyExcel: 'ఈ Excel ఫైల్ పాతది (.xls), లేదా దీనికి పాస్‌వర్డ్ ఉంది. మామూలు .xlsx ఫైల్‌గా సేవ్ చేయండి.',
    pdf: 'PDF చదవడం కుదరదు. Excel (.xlsx) లేదా CSV ఫైల్ ఎంచుకోండి.',
    unsupportedFormat: 'ఈ రకం ఫైల్ చదవడం కుదరదు. Excel (.xlsx) లేదా CSV ఫైల్ ఎంచుకోండి.',
    invalidWorkbook: 'ఈ ఫైల్ పాడైంది, లేదా Excel ఫైల్ కాదు. మళ్లీ .xlsx లేదా CSV ఫైల్‌గా సేవ్ చేయండి.',
    invalidEncoding: 'ఈ ఫైల్‌లోని అక్షరాలు చదవడం కుదరట్లేదు. దీన్ని .xlsx లేదా “CSV UTF-8” ఫైల్‌గా సేవ్ చేయండి.',
    invalidQuotes: 'లైన్ {{rowNumber}}: అనవసరమైన కొటేషన్ గుర్తు (") ఉంది. దాన్ని తీసేసి మళ్లీ ప్రయత్నించండి.',
  },
};
