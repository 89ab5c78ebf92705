import type { ApiErrorCode } from '../../../api/apiError';
import type { PremiumErrorCode } from '../../../domain/premium';

/** Only a defect causes these, so they show the general failure message. */
type DefectCode = 'invalidRequest' | 'notFound' | 'bodyTooLarge' | 'backupPartMissing';

const serverError = 'Our server has a problem. Your register is safe. Try again later.';

const errors: Record<Exclude<ApiErrorCode, DefectCode>, string> = {
  needsInternet: 'Needs internet',
  unauthorized: 'You were signed out. Your register is still on this phone.',
  forbidden: 'Your account is not allowed to do this.',
  premiumRequired: 'This needs Premium.',
  phoneCheckRequired: 'Confirm your phone with a code first.',
  invalidOtpCode: 'That code is wrong or has expired.',
  invalidCredentials: 'The phone number or password is wrong.',
  passwordTooCommon: 'That password is easy to guess. Choose another.',
  tooManyAttempts: 'Too many wrong tries.',
  tooManyOtpRequests: 'Too many codes were asked for.',
  smsFailed: 'The SMS could not be sent. Please try again.',
  invalidReceipt: 'The store did not confirm this purchase.',
  receiptAlreadyUsed: 'This purchase belongs to another account.',
  purchaseUnavailable: 'Premium cannot be bought in the app right now.',
  backupNotFound: 'This account has no cloud backup.',
  backupConflict: 'The cloud has a different backup. Nothing was replaced.',
  storageLimitExceeded: 'Your cloud space is full. Save a backup file instead.',
  serverError,
  databaseUnavailable: serverError,
};

const premiumErrors: Record<PremiumErrorCode, string> = {
  cancelled: 'Purchase cancelled. You were not charged.',
  failed: 'The purchase did not go through. Please try again.',
  unavailable: 'The app store is not available on this phone right now.',
  noPurchase: 'No earlier purchase was found.',
};

export const account = {
  errors,
  title: 'Account',
  signIn: 'Sign in',
  notSignedIn: 'Not signed in',
  signedIn: 'Signed in',
  signInReason: 'An account is only for Premium and cloud backup. Your register works without one.',
  phone: 'Mobile number',
  retriesOnline: 'The app tries again when you are connected.',
  retryIn: 'Try again in {{time}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your register stays on this phone.',
    premiumMessage:
      'Your register stays on this phone. Cloud backup stops until you sign in again.',
  },
  code: {
    signInMessage: 'We will send a code by SMS. A new number gets a new account.',
    send: 'Send code',
    title: 'Enter the code',
    sentTo: 'Sent by SMS to {{phone}}',
    verify: 'Confirm',
    resend: 'Send the code again',
    resendIn: 'Send again in {{time}}',
    useInstead: 'Sign in with a code',
  },
  password: {
    label: 'Password',
    useInstead: 'Sign in with a password',
    signInMessage: 'Forgot your password? Sign in with a code, then set a new one.',
    show: 'Show password',
    hide: 'Hide password',
    set: 'Set a sign-in password',
    change: 'Change sign-in password',
    purpose: 'Sign in without waiting for an SMS',
    lengthRule: 'Use 8 to 128 characters',
    signsOutOthers: 'Your other phones will be signed out.',
    saved: 'Password saved',
  },
  phoneCheck: {
    title: 'Confirm your phone',
    message: 'You signed in with a password. Confirm with an SMS code that this number is yours.',
    done: 'Phone confirmed',
  },
  premium: {
    title: 'Premium',
    summary: 'Cloud backup, app password, no ads',
    pitch: 'Keep your register safe',
    active: 'Premium is on',
    until: 'Until {{date}}',
    ended: 'Ended on {{date}}',
    backupTitle: 'Daily cloud backup',
    backupText: 'Get your register back if your phone is lost',
    noAdsTitle: 'No ads',
    noAdsText: 'Only your work on the screen',
    price_one: '{{price}} for {{count}} month',
    price_other: '{{price}} for {{count}} months',
    buy: 'Buy Premium',
    restore: 'Restore my purchase',
    errors: premiumErrors,
    signInFirst: 'Sign in to get Premium',
    askOperator: 'To get or extend Premium, give your Doodh Bahi provider your number, {{phone}}.',
    checkAgain: 'Check again',
    notGranted: 'Premium is not on for this number yet.',
  },
  adLabel: 'Ad',
};
