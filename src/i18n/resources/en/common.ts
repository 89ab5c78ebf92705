import type { DeviceErrorCode } from '../../../domain/errors';

const errors: Record<DeviceErrorCode, string> = {
  linkUnsupported: 'This phone has no app that can open this.',
  fileUnreadable: 'This file could not be opened. Download it to the phone and try again.',
  fileNotSaved: 'The file could not be saved there. Choose another folder.',
};

export const common = {
  errors,
  appName: 'Doodh Bahi',
  save: 'Save',
  cancel: 'Cancel',
  delete: 'Delete',
  done: 'Done',
  next: 'Next',
  back: 'Back',
  close: 'Close',
  retry: 'Try again',
  undo: 'Undo',
  share: 'Share',
  all: 'All',
  loading: 'Loading',
  search: 'Search',
  clearSearch: 'Clear search',
  optionalLabel: '{{label}} (optional)',
  needsInternet: 'Needs internet',
  litreUnit: 'L',
  litresValue: '{{quantity}} L',
  ratePerLitre: '{{rate}}/L',
  loadFailed: 'This did not load',
  unknownError: 'Something went wrong. Your saved records are safe. Please try again.',
  discard: {
    title: 'Leave without saving?',
    message: 'What you typed here will be lost.',
    confirm: 'Leave',
    cancel: 'Keep editing',
  },
  keypad: {
    backspace: 'Erase last digit',
    decimalPoint: 'Decimal point',
    hide: 'Hide keypad',
  },
  stepper: { decrease: 'Less: {{label}}', increase: 'More: {{label}}' },
  tabs: { today: 'Today', customers: 'Customers', reports: 'Reports', settings: 'Settings' },
};
