import type { Translation } from '..';

export const onboarding: Translation['onboarding'] = {
  tagline: 'আপনার দুধের খাতা, পাই-পয়সার নিখুঁত হিসাব।\nইন্টারনেট ছাড়াই চলে।',
  chooseLanguage: 'আপনার ভাষা বাছুন',
  progress: 'ধাপ {{step}} / {{stepCount}}',
  skip: 'এখন থাক',
  finish: 'শুরু করুন',
  name: {
    title: 'আপনার ব্যবসার নাম কী?',
    message: 'এই নাম আপনার বিলে ছাপা হবে।',
    placeholder: 'যেমন, গোকুল ডেয়ারি',
  },
  prices: {
    title: 'আপনার দুধের দর',
    message: 'পরে এটা বদলাতে পারবেন, বা যেকোনো গ্রাহকের আলাদা দর রাখতে পারবেন।',
    isBuying: 'আমি কৃষকদের থেকে দুধ কিনি',
    chartHint: 'আগে আপনার কৃষকদের যোগ করুন। তারপর অ্যাপ আপনার রেট চার্ট চাইবে।',
  },
};
