import type { Translation } from '..';

export const entries: Translation['entries'] = {
  balanceAfter: 'এর পরে বাকি',
  milk: {
    kind: 'বিক্রি না কেনা',
    saved: '{{name}}: {{litres}} সেভ হয়েছে',
    sendSlip: 'স্লিপ পাঠান',
  },
  rate: {
    label: 'প্রতি লিটারের দর',
    typed: 'নিজে লেখা, হিসাবমতো ছিল {{rate}}',
    reset: 'হিসাবমতো দর বসান',
    chartCell: 'চার্ট থেকে: {{cell}}',
    outsideChart: 'চার্টে এই দুধের দর নেই। দর লিখুন।',
    firstPrice: 'আপনার প্রতি লিটারের দর লিখুন। পরের বারের জন্য সেভ থাকবে।',
  },
  duplicate: {
    message: 'এই বেলায় আগেই {{litres}} দুধ লেখা আছে, দাম {{amount}}।',
    replace: 'বদলে দিন',
    add: 'আরেকটা এন্ট্রি যোগ করুন',
    replaced: 'এন্ট্রি বদলানো হয়েছে',
  },
  payment: {
    title: 'পেমেন্ট',
    directions: { received: 'পেলাম', paid: 'দিলাম' },
    fullDue: 'পুরো বাকি {{amount}}',
    mode: 'পেমেন্টের ধরন',
    note: 'মন্তব্য',
    showQr: 'UPI QR',
    scanToPay: 'যেকোনো UPI অ্যাপ দিয়ে স্ক্যান করুন',
    saveAfterScan: 'টাকা ঢুকলে তবেই পেমেন্ট সেভ করুন।',
    upiIdMissing: 'এখানে QR কোড দেখাতে সেটিংসে আপনার UPI ID লিখুন।',
    saved: { received: '{{name}}: আপনি {{amount}} পেলেন', paid: '{{name}}: আপনি {{amount}} দিলেন' },
  },
  adjustment: {
    title: 'অন্য আইটেম',
    kinds: {
      buyer: { charge: 'বিলে যোগ', credit: 'বিল থেকে বাদ' },
      seller: { charge: 'পেমেন্ট থেকে বাদ', credit: 'পেমেন্টে যোগ' },
    },
    label: 'কী বাবদ?',
    labels: {
      ghee: 'ঘি',
      paneer: 'পনির',
      curd: 'দই',
      cattleFeed: 'গোখাদ্য',
      bonus: 'বোনাস',
      discount: 'ছাড়',
    },
    saved: '{{label}}, {{amount}} সেভ হয়েছে',
  },
  day: { empty: 'এই দিনে কিছু লেখা নেই' },
};
