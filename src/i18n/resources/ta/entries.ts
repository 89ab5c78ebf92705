import type { Translation } from '..';

export const entries: Translation['entries'] = {
  balanceAfter: 'இதற்குப் பின் பாக்கி',
  milk: {
    kind: 'விற்பனை அல்லது கொள்முதல்',
    saved: '{{name}} கணக்கில் {{litres}} சேமிக்கப்பட்டது',
    sendSlip: 'ரசீது அனுப்பு',
  },
  rate: {
    label: 'லிட்டர் விலை',
    typed: '{{rate}} என்பதற்குப் பதில் எழுதியது',
    reset: 'கணக்கிட்ட விலையை வை',
    chartCell: 'பட்டியல்படி: {{cell}}',
    outsideChart: 'இந்தப் பாலுக்குப் பட்டியலில் விலை இல்லை. விலையை எழுதுங்கள்.',
    firstPrice: 'உங்கள் லிட்டர் விலையை எழுதுங்கள். அடுத்த முறையும் இதுவே வரும்.',
  },
  duplicate: {
    message: 'இந்த வேளைக்கு ஏற்கனவே {{litres}} ({{amount}}) பதிவாகியுள்ளது.',
    replace: 'பழையதை மாற்று',
    add: 'இன்னொரு பதிவாகச் சேர்',
    replaced: 'பதிவு மாற்றப்பட்டது',
  },
  payment: {
    title: 'பணப் பதிவு',
    directions: { received: 'பெற்றேன்', paid: 'செலுத்தினேன்' },
    fullDue: 'முழுப் பாக்கி {{amount}}',
    mode: 'செலுத்திய முறை',
    note: 'குறிப்பு',
    showQr: 'UPI QR',
    scanToPay: 'எந்த UPI செயலியிலும் ஸ்கேன் செய்யலாம்',
    saveAfterScan: 'பணம் வந்த பிறகு பதிவைச் சேமியுங்கள்.',
    upiIdMissing: 'இங்கே QR கோடு தெரிய, “அமைப்பு” பக்கத்தில் உங்கள் UPI ID சேருங்கள்.',
    saved: {
      received: '{{name}} என்பவரிடமிருந்து {{amount}} வரவு',
      paid: '{{name}} என்பவருக்கு {{amount}} செலுத்தப்பட்டது',
    },
  },
  adjustment: {
    title: 'இதர பதிவு',
    kinds: {
      buyer: { charge: 'பில்லில் சேர்', credit: 'பில்லில் கழி' },
      seller: { charge: 'பணத்தில் கழி', credit: 'பணத்தில் சேர்' },
    },
    label: 'எதற்காக?',
    labels: {
      ghee: 'நெய்',
      paneer: 'பனீர்',
      curd: 'தயிர்',
      cattleFeed: 'கால்நடை தீவனம்',
      bonus: 'போனஸ்',
      discount: 'தள்ளுபடி',
    },
    saved: '{{label}}, {{amount}} சேமிக்கப்பட்டது',
  },
  day: { empty: 'இந்த நாளில் எதுவும் இல்லை' },
};
