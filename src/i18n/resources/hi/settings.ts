import type { Translation } from '..';

export const settings: Translation['settings'] = {
  language: 'भाषा',
  theme: 'थीम',
  themes: { light: 'हल्का', dark: 'गहरा', system: 'फ़ोन जैसा' },
  business: {
    title: 'डेयरी की जानकारी',
    subtitle: 'बिल पर नाम, फ़ोन और UPI ID',
    name: 'डेयरी का नाम',
    address: 'पता',
    phone: 'फ़ोन',
    upiId: 'UPI ID',
    upiIdHint: 'बिल पर इसका QR कोड छपेगा, जिसे स्कैन करके ग्राहक पैसे दे सकते हैं।',
    saved: 'डेयरी की जानकारी सेव हो गई',
  },
};
