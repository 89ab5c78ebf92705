import type { Translation } from '..';

export const reports: Translation['reports'] = {
  noData: 'এই মাসের কোনো হিসাব নেই',
  noDataHint: 'দুধ আর পেমেন্ট লিখলে এখানে দেখা যাবে। অন্য মাস দেখতে তিরচিহ্ন টিপুন।',
  chartHint: 'সংখ্যা দেখতে গ্রাফের কোনো বারে টিপুন',
  thousands: '{{value}} হাজার',
  lakhs: '{{value}} লাখ',
  lastTwelveMonths: 'গত 12 মাস',
  value: {
    title: 'দুধের মোট দাম',
    soldMore: 'কেনার চেয়ে বিক্রি বেশি',
    boughtMore: 'বিক্রির চেয়ে কেনা বেশি',
  },
  dues: {
    title: 'বাকি টাকা',
    top: 'আজ সবচেয়ে বেশি বাকি',
    seeAll: 'সব দেখুন',
    none: 'কিছু বাকি নেই',
    noneHint: { toGet: 'কারও কাছে আপনার পাওনা নেই।', toPay: 'কারও কাছে আপনার দেনা নেই।' },
    paidToday: 'শেষ পেমেন্ট আজ',
    paidDaysAgo_one: 'শেষ পেমেন্ট {{count}} দিন আগে',
    paidDaysAgo_other: 'শেষ পেমেন্ট {{count}} দিন আগে',
    neverPaid: 'এখনও পেমেন্ট হয়নি',
    remind: 'তাগাদা দিন: {{name}}',
  },
  csv: {
    title: 'Excel-এর জন্য ফাইল নিন',
    register: '{{month}} মাসের খাতা',
    registerName: 'খাতা',
    saveToPhone: 'ফোনে সেভ করুন',
    saved: 'ফাইল সেভ হয়েছে',
    number: 'নং',
    details: 'বিবরণ',
    lastPayment: 'শেষ পেমেন্ট',
  },
};
