import type { Translation } from '..';

export const reports: Translation['reports'] = {
  noData: 'ఈ నెల లెక్కలు లేవు',
  noDataHint: 'మీరు రాసే పాలు, చెల్లింపులు ఇక్కడ కనిపిస్తాయి. వేరే నెల కోసం బాణం గుర్తులు నొక్కండి.',
  chartHint: 'విలువ చూడటానికి పట్టీని నొక్కండి',
  thousands: '{{value}} వే.',
  lakhs: '{{value}} ల.',
  lastTwelveMonths: 'గత 12 నెలలు',
  value: {
    title: 'పాల విలువ',
    soldMore: 'కొనుగోలు కంటే అమ్మకం ఎక్కువ',
    boughtMore: 'అమ్మకం కంటే కొనుగోలు ఎక్కువ',
  },
  dues: {
    title: 'బాకీలు',
    top: 'ఈరోజుకు పెద్ద బాకీలు',
    seeAll: 'అన్నీ చూడండి',
    none: 'బాకీ ఏమీ లేదు',
    noneHint: { toGet: 'మీకు ఎవరూ బాకీ లేరు.', toPay: 'మీరు ఎవరికీ బాకీ లేరు.' },
    paidToday: 'చివరి చెల్లింపు ఈరోజు',
    paidDaysAgo_one: 'చివరి చెల్లింపు {{count}} రోజు క్రితం',
    paidDaysAgo_other: 'చివరి చెల్లింపు {{count}} రోజుల క్రితం',
    neverPaid: 'ఇంకా చెల్లింపు లేదు',
    remind: '{{name}} గారికి గుర్తుచేయండి',
  },
  csv: {
    title: 'Excel కోసం ఫైల్',
    register: '{{month}} ఖాతా పుస్తకం',
    registerName: 'ఖాతా పుస్తకం',
    saveToPhone: 'ఫోన్‌లో సేవ్',
    saved: 'ఫైల్ సేవ్ అయింది',
    number: 'నంబర్',
    details: 'వివరాలు',
    lastPayment: 'చివరి చెల్లింపు',
  },
};
