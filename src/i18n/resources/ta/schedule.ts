import type { Translation } from '..';

export const schedule: Translation['schedule'] = {
  title: 'வழக்கமான பால், லீவு',
  notSet: 'அமைக்கவில்லை',
  saved: 'சேமிக்கப்பட்டது',
  usual: {
    title: 'வழக்கமான பால்',
    hint: 'மொத்தப் பதிவில் இந்த அளவு தானாக வரும். இது இல்லாவிட்டால் கடைசிப் பதிவின் அளவு வரும்.',
    frequency: 'எப்போதெல்லாம்',
    weekdays: 'பால் நாட்கள்',
    frequencies: { daily: 'தினமும்', alternateDays: 'ஒரு நாள் விட்டு', weekdays: 'சில நாட்கள்' },
    nextDelivery: 'அடுத்த பால் நாள்',
    tomorrow: 'நாளை',
    weekdayRequired: 'ஒரு நாளையாவது தேர்வுசெய்யுங்கள்',
  },
  away: {
    title: 'லீவு நாட்கள்',
    hint: 'வாடிக்கையாளரின் லீவு நாட்களில் மொத்தப் பதிவில் 0 வரும்.',
    add: 'லீவு சேர்',
    dayCount_one: '{{count}} நாள் பால் இல்லை',
    dayCount_other: '{{count}} நாட்கள் பால் இல்லை',
    resumeDate: '{{date}} முதல் மீண்டும் பால்',
    current: 'இப்போது லீவு',
    upcoming: '{{date}} முதல் லீவு',
    remove: 'நீக்கு: {{dates}}',
    removed: 'லீவு நாட்கள் நீக்கப்பட்டன',
  },
};
