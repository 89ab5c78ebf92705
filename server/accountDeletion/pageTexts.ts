const ENGLISH_TEXTS = {
  languageName: 'English',
  appName: 'Doodh Bahi',
  title: 'Delete your account',
  deletedHeading: 'Deleted permanently',
  deletedItems: 'Your phone number, password, premium and every cloud backup.',
  retainedHeading: 'Stays with you',
  retainedItems: 'The register on your phone, and any backup files that you saved.',
  phoneLabel: 'Mobile number of the account',
  sendCode: 'Send code',
  codeLabel: (phone: string) => `Code sent by SMS to ${phone}`,
  deleteAccount: 'Delete my account',
  restart: 'Change the number or get a new code',
  results: {
    deleted: {
      title: 'Your account is deleted',
      message: 'Its cloud backups are gone too. The register on your phone has not changed.',
    },
    noAccount: {
      title: 'This number has no account',
      message: 'There is nothing to delete. We hold no backups for it.',
    },
  },
  errors: {
    invalidPhone: 'Enter a 10-digit mobile number.',
    invalidOtpCode: 'This code is wrong or has expired.',
    tooManyAttempts: 'Too many wrong codes. Try again in 15 minutes.',
    tooManyOtpRequests: 'Too many codes were requested. Try again in an hour.',
    smsFailed: 'The SMS could not be sent. Try again in a few minutes.',
    serverError: 'Something went wrong. Try again in a few minutes.',
  },
};

export type PageTexts = typeof ENGLISH_TEXTS;

const HINDI_TEXTS: PageTexts = {
  languageName: 'हिन्दी',
  appName: 'दूध बही',
  title: 'अपना अकाउंट मिटाएँ',
  deletedHeading: 'हमेशा के लिए मिटेगा',
  deletedItems: 'आपका फ़ोन नंबर, पासवर्ड, प्रीमियम और सारे क्लाउड बैकअप।',
  retainedHeading: 'आपके पास रहेगा',
  retainedItems: 'आपके फ़ोन की बही और आपकी सेव की हुई बैकअप फ़ाइलें।',
  phoneLabel: 'अकाउंट का मोबाइल नंबर',
  sendCode: 'कोड भेजें',
  codeLabel: phone => `${phone} पर SMS से आया कोड`,
  deleteAccount: 'मेरा अकाउंट मिटाएँ',
  restart: 'नंबर बदलें या नया कोड मँगाएँ',
  results: {
    deleted: {
      title: 'आपका अकाउंट मिट गया',
      message: 'उसके क्लाउड बैकअप भी मिट गए। आपके फ़ोन की बही जैसी थी, वैसी ही है।',
    },
    noAccount: {
      title: 'इस नंबर का कोई अकाउंट नहीं है',
      message: 'मिटाने के लिए कुछ नहीं है। हमारे पास इसका कोई बैकअप नहीं है।',
    },
  },
  errors: {
    invalidPhone: '10 अंकों का मोबाइल नंबर डालें।',
    invalidOtpCode: 'यह कोड गलत है या पुराना हो गया है।',
    tooManyAttempts: 'बहुत बार गलत कोड डाला गया। 15 मिनट बाद फिर कोशिश करें।',
    tooManyOtpRequests: 'बहुत बार कोड मँगाया गया। एक घंटे बाद फिर कोशिश करें।',
    smsFailed: 'SMS नहीं जा सका। कुछ मिनट बाद फिर कोशिश करें।',
    serverError: 'कुछ गड़बड़ हो गई। कुछ मिनट बाद फिर कोशिश करें।',
  },
};

export const PAGE_TEXTS = { en: ENGLISH_TEXTS, hi: HINDI_TEXTS };

export type PageLanguage = keyof typeof PAGE_TEXTS;
export type PageErrorCode = keyof PageTexts['errors'];

export function isPageErrorCode(code: string): code is PageErrorCode {
  return code in ENGLISH_TEXTS.errors;
}
