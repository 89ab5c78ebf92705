export const settings = {
  language: 'Language',
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark', system: 'System' },
  business: {
    title: 'Business details',
    subtitle: 'Name, phone and UPI ID on bills',
    name: 'Business name',
    address: 'Address',
    phone: 'Phone',
    upiId: 'UPI ID',
    upiIdHint: 'Bills carry it as a QR code that customers scan to pay.',
    saved: 'Business details saved',
  },
};
