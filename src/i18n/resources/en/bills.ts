export const bills = {
  channels: { whatsApp: 'WhatsApp', sms: 'SMS', shareText: 'Share message' },
  upi: { qrCode: 'QR code to pay {{upiId}}' },
};
