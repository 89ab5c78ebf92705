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
    addUpiId: 'Add your UPI ID',
    upiIdHint: 'Bills carry it as a QR code that customers scan to pay.',
    saved: 'Business details saved',
  },
  about: {
    title: 'About',
    subtitle: 'Version, privacy and licences',
    version: 'Version {{version}}',
    stored: {
      title: 'What stays on this phone',
      ledger:
        'Your customers, milk entries, payments, bills and prices. They need no internet and no account.',
      appPassword: 'Your app password. It is never sent, and it is in no backup.',
    },
    sent: {
      title: 'What is sent, and when',
      signIn: 'When you sign in: your phone number and your code or password go to our server.',
      cloudBackup: 'With Premium: a backup of all your records goes to our server.',
      ads: 'Without Premium: the app asks our server for an ad. None of your records is sent.',
      sharing: 'When you share a bill, message or file: it goes only to the app that you choose.',
    },
    licenses: { title: 'Licences', subtitle: 'Open-source software and fonts' },
  },
};
