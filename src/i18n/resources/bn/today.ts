import type { Translation } from '..';

export const today: Translation['today'] = {
  returnToToday: 'আজকের দিনে যান',
  progress_one: '/ {{count}} জনের হয়ে গেছে',
  progress_other: '/ {{count}} জনের হয়ে গেছে',
  litresNeeded: 'এই রাউন্ডে {{litres}} লাগবে',
  litresRemaining: '{{litres}} দেওয়া বাকি',
  litresDelivered: '{{litres}} দেওয়া হয়েছে',
  queue: 'লাইন',
  onRoute: 'এই রুটে',
  changeOrder: 'ক্রম বদলান',
  unsaved: 'সেভ হয়নি',
  unsavedCount_one: 'লেখা {{count}}টি এন্ট্রি সেভ হয়নি',
  unsavedCount_other: 'লেখা {{count}}টি এন্ট্রি সেভ হয়নি',
  status: {
    pending: 'লেখা বাকি',
    skipped: 'দুধ নেই',
    away: '{{date}} পর্যন্ত ছুটি',
    notScheduled: 'দুধের দিন নয়',
  },
  noCustomers: {
    title: 'প্রথম গ্রাহক যোগ করুন',
    message: 'যাঁকে দুধ বিক্রি করেন, বা যাঁর থেকে দুধ কেনেন। শুরু করতে শুধু নাম দিলেই হবে।',
  },
  emptyRoute: {
    title: 'এই রুটে কেউ নেই',
    message: 'এখানে গ্রাহক যোগ করুন, অথবা অন্য রুট বা বেলা বাছুন।',
  },
};
