import type { Translation } from '..';

export const spreadsheet: Translation['spreadsheet'] = {
  errors: {
    emptyFile: 'ही फाइल रिकामी आहे.',
    fileTooLarge: 'ही फाइल खूप मोठी आहे. फक्त तक्ता नव्या फाइलमध्ये कॉपी करा.',
    legacyExcel:
      'ही Excel फाइल जुनी (.xls) आहे किंवा तिला पासवर्ड आहे. ती साधी .xlsx फाइल म्हणून सेव्ह करा.',
    pdf: 'PDF वाचता येत नाही. Excel (.xlsx) किंवा CSV फाइल निवडा.',
    unsupportedFormat: 'या प्रकारची फाइल वाचता येत नाही. Excel (.xlsx) किंवा CSV फाइल निवडा.',
    invalidWorkbook: 'ही फाइल खराब आहे किंवा Excel ची नाही. ती पुन्हा .xlsx किंवा CSV म्हणून सेव्ह करा.',
    invalidEncoding: 'या फाइलमधली अक्षरे वाचता येत नाहीत. ती .xlsx किंवा “CSV UTF-8” म्हणून सेव्ह करा.',
    invalidQuotes: 'ओळ {{rowNumber}} मध्ये जादा अवतरण चिन्ह (") आहे. ते काढून पुन्हा प्रयत्न करा.',
  },
};
