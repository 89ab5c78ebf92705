type TestLogin = { label: string; phone: string; password: string; isPremium: boolean };

/** The dev API resets the password and premium of these accounts each time it starts. */
export const TEST_LOGINS: TestLogin[] = [
  { label: 'Free', phone: '9000000001', password: 'free-test-login', isPremium: false },
  { label: 'Premium', phone: '9000000002', password: 'premium-test-login', isPremium: true },
];

/** The dev API accepts every receipt that begins with this prefix. */
export const FAKE_RECEIPT_PREFIX = 'fake-receipt-';
