import type { Translation } from '..';

export const entries: Translation['entries'] = {
  balanceAfter: 'దీని తర్వాత బాకీ',
  milk: {
    kind: 'అమ్మకం లేదా కొనుగోలు',
    saved: '{{name}} ఖాతాలో {{litres}} సేవ్ అయింది',
    sendSlip: 'స్లిప్ పంపండి',
  },
  rate: {
    label: 'లీటరు రేటు',
    typed: '{{rate}} బదులు మీరు రాసింది',
    reset: 'లెక్క ప్రకారం రేటు పెట్టండి',
    chartCell: 'చార్టు ప్రకారం: {{cell}}',
    outsideChart: 'ఈ పాలకు చార్టులో రేటు లేదు. రేటు రాయండి.',
    firstPrice: 'మీ లీటరు రేటు రాయండి. వచ్చేసారి కూడా ఇదే వస్తుంది.',
  },
  duplicate: {
    message: 'ఈ పూటకు ఇప్పటికే {{litres}} ({{amount}}) ఎంట్రీ ఉంది.',
    replace: 'పాతదాని బదులు పెట్టండి',
    add: 'మరో ఎంట్రీగా చేర్చండి',
    replaced: 'ఎంట్రీ మారింది',
  },
  payment: {
    title: 'చెల్లింపు',
    directions: { received: 'మీకు అందింది', paid: 'మీరు చెల్లించారు' },
    fullDue: 'పూర్తి బాకీ {{amount}}',
    mode: 'చెల్లింపు పద్ధతి',
    note: 'గమనిక',
    showQr: 'UPI QR',
    scanToPay: 'ఏ UPI యాప్‌తోనైనా స్కాన్ చేయండి',
    saveAfterScan: 'డబ్బు వచ్చాక చెల్లింపు సేవ్ చేయండి.',
    upiIdMissing: 'ఇక్కడ QR కోడ్ కనిపించాలంటే సెట్టింగ్స్‌లో మీ UPI ID చేర్చండి.',
    saved: { received: '{{name}} నుంచి {{amount}} అందింది', paid: '{{name}} గారికి {{amount}} చెల్లించారు' },
  },
  adjustment: {
    title: 'ఇతర పద్దు',
    kinds: {
      buyer: { charge: 'బిల్లులో కలపాలి', credit: 'బిల్లులో తగ్గించాలి' },
      seller: { charge: 'చెల్లింపులో కోత', credit: 'చెల్లింపులో కలపాలి' },
    },
    label: 'దేని కోసం?',
    labels: {
      ghee: 'నెయ్యి',
      paneer: 'పనీర్',
      curd: 'పెరుగు',
      cattleFeed: 'దాణా',
      bonus: 'బోనస్',
      discount: 'తగ్గింపు',
    },
    saved: '{{label}}, {{amount}} సేవ్ అయింది',
  },
  day: { empty: 'ఈ తేదీన ఏమీ లేదు' },
};
