import type { Translation } from '..';

export const reports: Translation['reports'] = {
  noData: 'इस महीने का कोई हिसाब नहीं',
  noDataHint: 'लिखा हुआ दूध और भुगतान यहाँ दिखेगा। दूसरा महीना देखने के लिए तीर दबाएँ।',
  chartHint: 'आँकड़ा देखने के लिए पट्टी दबाएँ',
  thousands: '{{value}} हज़ार',
  lakhs: '{{value}} लाख',
  lastTwelveMonths: 'पिछले 12 महीने',
  value: {
    title: 'दूध की रकम',
    soldMore: 'खरीद से ज़्यादा बिक्री',
    boughtMore: 'बिक्री से ज़्यादा खरीद',
  },
  dues: {
    title: 'बाकी',
    top: 'आज सबसे ज़्यादा बाकी',
    seeAll: 'सभी देखें',
    none: 'कुछ बाकी नहीं',
    noneHint: { toGet: 'किसी से पैसे लेने नहीं हैं।', toPay: 'किसी को पैसे देने नहीं हैं।' },
    paidToday: 'पिछला भुगतान आज',
    paidDaysAgo_one: 'पिछला भुगतान {{count}} दिन पहले',
    paidDaysAgo_other: 'पिछला भुगतान {{count}} दिन पहले',
    neverPaid: 'अभी तक कोई भुगतान नहीं',
    remind: '{{name}} को याद दिलाएँ',
  },
  csv: {
    title: 'Excel के लिए फ़ाइल',
    register: '{{month}} की बही',
    registerName: 'बही',
    saveToPhone: 'फ़ोन में सेव करें',
    saved: 'फ़ाइल सेव हो गई',
    number: 'नंबर',
    details: 'विवरण',
    lastPayment: 'पिछला भुगतान',
  },
};
