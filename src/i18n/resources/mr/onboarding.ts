import type { Translation } from '..';

export const onboarding: Translation['onboarding'] = {
  tagline: 'तुमची दुधाची वही, पै-पैचा चोख हिशोब.\nइंटरनेटशिवाय चालते.',
  chooseLanguage: 'तुमची भाषा निवडा',
  progress: '{{stepCount}} पैकी पायरी {{step}}',
  skip: 'वगळा',
  finish: 'सुरू करा',
  name: {
    title: 'तुमच्या व्यवसायाचे नाव काय?',
    message: 'हे नाव तुमच्या बिलांवर छापले जाईल.',
    placeholder: 'उदा. गोकुळ डेअरी',
  },
  prices: {
    title: 'तुमचा दुधाचा दर',
    message: 'तो नंतर बदलता येईल, किंवा कोणत्याही ग्राहकाला वेगळा दर देता येईल.',
    isBuying: 'आम्ही उत्पादकांकडून दूध घेतो',
    chartHint: 'आधी तुमचे उत्पादक जोडा. मग तुमचे दरपत्रक विचारले जाईल.',
  },
};
