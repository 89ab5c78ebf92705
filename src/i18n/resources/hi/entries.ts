import type { Translation } from '..';

export const entries: Translation['entries'] = {
  balanceAfter: 'इसके बाद बाकी',
  milk: {
    kind: 'बिक्री या खरीद',
    saved: '{{name}} का {{litres}} दूध लिख लिया',
    sendSlip: 'पर्ची भेजें',
  },
  rate: {
    label: 'भाव प्रति लीटर',
    typed: '{{rate}} की जगह आपने लिखा',
    reset: 'हिसाब से बना भाव लगाएँ',
    chartCell: 'चार्ट में {{cell}}',
    outsideChart: 'चार्ट में इस दूध का भाव नहीं है। भाव लिखें।',
    firstPrice: 'एक लीटर का भाव लिखें। आगे यही भाव लगेगा।',
  },
  duplicate: {
    message: 'इस शिफ्ट का {{litres}} दूध ({{amount}}) पहले से लिखा है।',
    replace: 'पुरानी एंट्री बदलें',
    add: 'एक और एंट्री जोड़ें',
    replaced: 'एंट्री बदल दी',
  },
  payment: {
    title: 'भुगतान',
    directions: { received: 'आपको मिले', paid: 'आपने दिए' },
    fullDue: 'पूरा बाकी {{amount}}',
    mode: 'भुगतान का तरीका',
    note: 'नोट',
    showQr: 'UPI QR',
    scanToPay: 'किसी भी UPI ऐप से स्कैन करें',
    saveAfterScan: 'पैसे आ जाने पर भुगतान सेव करें।',
    upiIdMissing: 'यहाँ QR कोड दिखाने के लिए सेटिंग में अपनी UPI ID लिखें।',
    saved: { received: '{{name}} से {{amount}} मिले', paid: '{{name}} को {{amount}} दिए' },
  },
  adjustment: {
    title: 'अन्य लेन-देन',
    kinds: {
      buyer: { charge: 'बिल में जोड़ें', credit: 'बिल से घटाएँ' },
      seller: { charge: 'भुगतान से काटें', credit: 'भुगतान में जोड़ें' },
    },
    label: 'किस चीज़ का?',
    labels: {
      ghee: 'घी',
      paneer: 'पनीर',
      curd: 'दही',
      cattleFeed: 'पशु आहार',
      bonus: 'बोनस',
      discount: 'छूट',
    },
    saved: '{{label}} के {{amount}} लिख लिए',
  },
  day: { empty: 'इस दिन कुछ नहीं लिखा' },
};
