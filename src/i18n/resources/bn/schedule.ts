import type { Translation } from '..';

export const schedule: Translation['schedule'] = {
  title: 'বাঁধা দুধ ও ছুটি',
  notSet: 'ঠিক করা নেই',
  saved: 'সেভ হয়েছে',
  usual: {
    title: 'বাঁধা দুধ',
    hint: '“সবার এন্ট্রি” খুললে এই পরিমাণ বসানো থাকবে। না দিলে আগের এন্ট্রির পরিমাণ বসবে।',
    frequency: 'কবে কবে',
    weekdays: 'দুধের দিন',
    frequencies: { daily: 'রোজ', alternateDays: 'একদিন অন্তর', weekdays: 'বাছাই দিনে' },
    nextDelivery: 'পরের দুধ কবে',
    tomorrow: 'আগামীকাল',
    weekdayRequired: 'অন্তত একটা দিন বাছুন',
  },
  away: {
    title: 'ছুটির দিন',
    hint: 'গ্রাহক ছুটিতে থাকলে “সবার এন্ট্রি” পাতায় 0 দেখাবে।',
    add: 'ছুটি লিখুন',
    dayCount_one: '{{count}} দিন দুধ বাদ',
    dayCount_other: '{{count}} দিন দুধ বাদ',
    resumeDate: '{{date}} থেকে আবার দুধ শুরু হবে',
    current: 'এখন ছুটিতে',
    upcoming: '{{date}} থেকে ছুটি',
    remove: '{{dates}} সরান',
    removed: 'ছুটি সরানো হয়েছে',
  },
};
