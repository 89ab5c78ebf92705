import type { Translation } from '..';

export const reports: Translation['reports'] = {
  noData: 'இந்த மாதம் பதிவு இல்லை',
  noDataHint: 'நீங்கள் பதியும் பாலும் பணமும் இங்கே தெரியும். வேறு மாதத்துக்கு அம்புக்குறியைத் தொடுங்கள்.',
  chartHint: 'அளவைப் பார்க்க ஒரு பட்டையைத் தொடுங்கள்',
  thousands: '{{value}} ஆயி.',
  lakhs: '{{value}} லட்.',
  lastTwelveMonths: 'கடந்த 12 மாதம்',
  value: {
    title: 'பாலின் மதிப்பு',
    soldMore: 'கொள்முதலை விட விற்பனை அதிகம்',
    boughtMore: 'விற்பனையை விடக் கொள்முதல் அதிகம்',
  },
  dues: {
    title: 'பாக்கிகள்',
    top: 'இன்றைய அதிகப் பாக்கிகள்',
    seeAll: 'எல்லாம் பார்',
    none: 'பாக்கி எதுவும் இல்லை',
    noneHint: {
      toGet: 'யாரும் உங்களுக்குப் பணம் தர வேண்டியதில்லை.',
      toPay: 'நீங்கள் யாருக்கும் பணம் தர வேண்டியதில்லை.',
    },
    paidToday: 'கடைசியாகச் செலுத்தியது இன்று',
    paidDaysAgo_one: 'செலுத்தி {{count}} நாள் ஆகிறது',
    paidDaysAgo_other: 'செலுத்தி {{count}} நாட்கள் ஆகின்றன',
    neverPaid: 'இதுவரை செலுத்தவில்லை',
    remind: 'நினைவூட்டு: {{name}}',
  },
  csv: {
    title: 'Excel ஃபைல் எடு',
    register: '{{month}} கணக்கு நோட்டு',
    registerName: 'கணக்கு நோட்டு',
    saveToPhone: 'போனில் சேமி',
    saved: 'ஃபைல் சேமிக்கப்பட்டது',
    number: 'எண்',
    details: 'விவரம்',
    lastPayment: 'கடைசியாகச் செலுத்தியது',
  },
};
