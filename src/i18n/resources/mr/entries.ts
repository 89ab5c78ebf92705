import type { Translation } from '..';

export const entries: Translation['entries'] = {
  balanceAfter: 'यानंतरची बाकी',
  milk: {
    kind: 'विक्री की खरेदी',
    saved: '{{name}} यांचे {{litres}} सेव्ह झाले',
    sendSlip: 'पावती पाठवा',
  },
  rate: {
    label: 'दर प्रति लिटर',
    typed: '{{rate}} ऐवजी तुम्ही लिहिलेला',
    reset: 'हिशोबाने आलेला दर वापरा',
    chartCell: 'दरपत्रकानुसार: {{cell}}',
    outsideChart: 'दरपत्रकात या दुधाचा दर नाही. दर लिहा.',
    firstPrice: 'तुमचा प्रति लिटर दर लिहा. तो पुढच्या वेळेसाठी सेव्ह राहील.',
  },
  duplicate: {
    message: 'या वेळेचे {{litres}} दूध ({{amount}}) आधीच नोंदवले आहे.',
    replace: 'आधीची नोंद बदला',
    add: 'आणखी एक नोंद करा',
    replaced: 'नोंद बदलली',
  },
  payment: {
    title: 'पेमेंट',
    directions: { received: 'तुम्हाला मिळाले', paid: 'तुम्ही दिले' },
    fullDue: 'पूर्ण बाकी {{amount}}',
    mode: 'पेमेंटची पद्धत',
    note: 'टीप',
    showQr: 'UPI QR',
    scanToPay: 'कोणत्याही UPI ॲपने स्कॅन करा',
    saveAfterScan: 'पैसे आल्यावर पेमेंट सेव्ह करा.',
    upiIdMissing: 'इथे QR कोड दिसण्यासाठी सेटिंगमध्ये तुमचा UPI ID लिहा.',
    saved: { received: '{{name}} यांच्याकडून {{amount}} मिळाले', paid: '{{name}} यांना {{amount}} दिले' },
  },
  adjustment: {
    title: 'इतर व्यवहार',
    kinds: {
      buyer: { charge: 'बिलात जोडा', credit: 'बिलातून वजा' },
      seller: { charge: 'पगारातून कपात', credit: 'पगारात जोडा' },
    },
    label: 'कशासाठी?',
    labels: {
      ghee: 'तूप',
      paneer: 'पनीर',
      curd: 'दही',
      cattleFeed: 'पशुखाद्य',
      bonus: 'बोनस',
      discount: 'सूट',
    },
    saved: 'सेव्ह झाले: {{label}}, {{amount}}',
  },
  day: { empty: 'या दिवशी नोंद नाही' },
};
