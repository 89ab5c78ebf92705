import type { Translation } from '..';

export const bills: Translation['bills'] = {
  channels: { whatsApp: 'WhatsApp', sms: 'SMS', shareText: 'मैसेज भेजें' },
  upi: { qrCode: '{{upiId}} पर भुगतान का QR कोड' },
};
