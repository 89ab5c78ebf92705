import type { Translation } from '..';

export const onboarding: Translation['onboarding'] = {
  tagline: 'పైసా తేడా రాని మీ పాల ఖాతా పుస్తకం.\nఇంటర్నెట్ లేకున్నా పనిచేస్తుంది.',
  chooseLanguage: 'మీ భాష ఎంచుకోండి',
  progress: 'దశ {{step}} / {{stepCount}}',
  skip: 'దాటేయండి',
  finish: 'మొదలుపెట్టండి',
  name: {
    title: 'మీ వ్యాపారం పేరు ఏమిటి?',
    message: 'ఈ పేరు మీ బిల్లుల మీద వస్తుంది.',
    placeholder: 'ఉదాహరణకు, గోకుల్ డెయిరీ',
  },
  prices: {
    title: 'మీ పాల రేటు',
    message: 'దీన్ని తర్వాత మార్చవచ్చు. ఏ కస్టమర్‌కైనా ప్రత్యేక రేటు కూడా పెట్టవచ్చు.',
    isBuying: 'నేను రైతుల దగ్గర పాలు కొంటాను',
    chartHint: 'ముందు మీ రైతులను చేర్చండి. తర్వాత యాప్ మీ రేట్ చార్టు అడుగుతుంది.',
  },
};
