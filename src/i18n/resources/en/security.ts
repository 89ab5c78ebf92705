import type { AppLockErrorCode } from '../../../domain/appLock';

const errors: Record<AppLockErrorCode, string> = {
  wrongPassword: 'Wrong password. Tries left: {{remainingAttemptCount}}',
  lockedOut: 'Too many wrong tries.',
  accountMismatch: 'This number’s account did not set the app password.',
};

export const security = {
  errors,
  title: 'Security',
  appPassword: 'App password',
  purpose: 'Only you can open your register',
  isOn: 'App password is on',
  isOff: 'App password is off',
  unprotected: 'Anyone who has this phone can open your register.',
  whenAsked: 'The app asks for it on opening, and after 5 minutes away.',
  resetHint: 'If you forget it, a code sent to {{phone}} resets it.',
  set: 'Set app password',
  change: 'Change app password',
  remove: 'Turn off app password',
  enter: 'Enter app password',
  choose: 'Choose 4 to 8 digits',
  repeat: 'Enter it once more',
  mismatch: 'The two did not match. Start again.',
  lockout_one: 'Try again in {{count}} second',
  lockout_other: 'Try again in {{count}} seconds',
  typedDigits: 'Digits typed: {{digitCount}}',
  forgot: 'Forgot password?',
  resetTitle: 'Reset app password',
  resetMessage: 'We will send a code to the number of the account that set the password.',
  premiumOnly: 'Security comes with Premium',
  premiumOnlyMessage: 'Lock the app with a password, and guard your cloud backup with an SMS code.',
  seePremium: 'See Premium',
  phoneCheck: 'Phone check for restores',
  phoneCheckHint: 'A new phone needs an SMS code to open your cloud backup',
};
