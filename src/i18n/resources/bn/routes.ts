import type { Translation } from '..';

export const routes: Translation['routes'] = {
  title: 'রুট',
  subtitle: 'গ্রাহকদের পরপর সাজাতে রুটে টিপুন',
  routeCount_one: '{{count}}টি রুট',
  routeCount_other: '{{count}}টি রুট',
  add: 'নতুন রুট',
  edit: 'রুট বদলান',
  editNamed: '{{name}} বদলান',
  name: 'রুটের নাম',
  namePlaceholder: 'রাস্তা, পাড়া বা গ্রাম',
  saved: 'রুট সেভ হয়েছে',
  deleted: 'রুট মোছা হয়েছে',
  empty: {
    title: 'এখনও কোনো রুট নেই',
    message: 'আপনি যাঁর পরে যাঁর কাছে যান, রুটে গ্রাহকরা সেভাবেই সাজানো থাকেন।',
  },
  delete: {
    title: '{{name}} রুট মুছবেন?',
    message_one: 'এর {{count}} জন গ্রাহক “রুট ছাড়া” তালিকায় যাবেন। তাঁর হিসাব থাকবে।',
    message_other: 'এর {{count}} জন গ্রাহক “রুট ছাড়া” তালিকায় যাবেন। তাঁদের হিসাব থাকবে।',
  },
  order: {
    title: 'গ্রাহকদের ক্রম',
    hint: 'যেভাবে পরপর যান, হ্যান্ডেল টেনে সেভাবে সাজান, বা নামে টিপে তিরচিহ্ন ব্যবহার করুন।',
    saved: 'ক্রম সেভ হয়েছে',
    position: '{{name}}, {{total}} জনের মধ্যে {{position}} নম্বরে',
    moveUp: 'উপরে তুলুন',
    moveDown: 'নিচে নামান',
    emptyTitle: 'এখানে এখনও গ্রাহক নেই',
    emptyMessage: 'গ্রাহক যোগ করার বা তাঁর তথ্য বদলানোর সময় রুট বাছুন।',
    openCustomers: 'গ্রাহকদের দেখুন',
  },
};
