import type { Translation } from '..';

export const reports: Translation['reports'] = {
  noData: 'या महिन्यात नोंदी नाहीत',
  noDataHint: 'तुम्ही नोंदवलेले दूध आणि पेमेंट इथे दिसेल. दुसऱ्या महिन्यासाठी बाण वापरा.',
  chartHint: 'आकडा पाहण्यासाठी पट्टीवर टॅप करा',
  thousands: '{{value}} हजार',
  lakhs: '{{value}} लाख',
  lastTwelveMonths: 'मागील 12 महिने',
  value: {
    title: 'दुधाची रक्कम',
    soldMore: 'खरेदीपेक्षा विक्री जास्त',
    boughtMore: 'विक्रीपेक्षा खरेदी जास्त',
  },
  dues: {
    title: 'बाकी',
    top: 'आजची सर्वात जास्त बाकी',
    seeAll: 'सर्व पाहा',
    none: 'काहीही बाकी नाही',
    noneHint: { toGet: 'कोणाकडूनही पैसे येणे बाकी नाही.', toPay: 'कोणालाही पैसे देणे बाकी नाही.' },
    paidToday: 'शेवटचे पेमेंट आज',
    paidDaysAgo_one: 'शेवटचे पेमेंट {{count}} दिवसापूर्वी',
    paidDaysAgo_other: 'शेवटचे पेमेंट {{count}} दिवसांपूर्वी',
    neverPaid: 'अजून पेमेंट नाही',
    remind: '{{name}} यांना आठवण करून द्या',
  },
  csv: {
    title: 'Excel साठी फाइल बनवा',
    register: '{{month}} ची वही',
    registerName: 'वही',
    saveToPhone: 'फोनमध्ये ठेवा',
    saved: 'फाइल सेव्ह झाली',
    number: 'नंबर',
    details: 'तपशील',
    lastPayment: 'शेवटचे पेमेंट',
  },
};
