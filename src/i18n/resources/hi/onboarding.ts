import type { Translation } from '..';

export const onboarding: Translation['onboarding'] = {
  tagline: 'दूध का हिसाब, पैसे-पैसे तक सही।\nबिना इंटरनेट भी चलता है।',
  chooseLanguage: 'अपनी भाषा चुनें',
  progress: '{{stepCount}} में से चरण {{step}}',
  skip: 'छोड़ें',
  finish: 'शुरू करें',
  name: {
    title: 'आपकी डेयरी का नाम क्या है?',
    message: 'यही नाम आपके बिलों पर छपेगा।',
    placeholder: 'जैसे, गोकुल डेयरी',
  },
  prices: {
    title: 'आपके दूध का भाव',
    message: 'इसे बाद में बदल सकते हैं, या किसी ग्राहक का अलग भाव रख सकते हैं।',
    isBuying: 'हम किसानों से दूध खरीदते हैं',
    chartHint: 'पहले अपने किसान जोड़ें। फिर ऐप आपका रेट चार्ट माँगेगा।',
  },
};
