import type { Translation } from '..';

export const history: Translation['history'] = {
  title: 'আগের হিসাব',
  dates: 'তারিখ',
  allCustomers: 'সব গ্রাহক',
  chooseCustomer: 'গ্রাহক বাছুন',
  noMatch: 'এখানে কিছু লেখা নেই',
  noMatchHint: 'অন্য তারিখ, অন্য ধরন বা অন্য গ্রাহক বেছে দেখুন।',
  showEverything: 'সব দেখান',
  empty: 'এখনও কিছু লেখা হয়নি',
  emptyHint: 'দুধ, পেমেন্ট আর বিল খাতায় উঠলে এখানে দেখা যাবে।',
  openToday: 'আজকের পাতায় যান',
  periods: {
    today: 'আজ',
    thisMonth: 'এই মাস',
    lastMonth: 'গত মাস',
    allDates: 'সব তারিখ',
    custom: 'অন্য তারিখ',
  },
  types: { all: 'সব', milkEntry: 'দুধ', payment: 'পেমেন্ট', adjustment: 'আইটেম', bill: 'বিল' },
};
