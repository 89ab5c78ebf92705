import type { Translation } from '..';

export const prices: Translation['prices'] = {
  title: 'দুধের সাধারণ দর',
  subtitle: 'সেভ করা এন্ট্রির দর বদলাবে না',
  selling: 'যে দুধ বিক্রি করেন',
  buying: 'যে দুধ কেনেন',
  saved: 'দর সেভ হয়েছে',
  fields: {
    sellPricingMode: 'কী হিসাবে বিক্রি করেন',
    buyPricingMode: 'কী হিসাবে কেনেন',
    sellRate: 'বিক্রির দর (₹ প্রতি লিটার)',
    buyRate: 'কেনার দর (₹ প্রতি লিটার)',
    fatRate: 'ফ্যাটের দর (₹ প্রতি 1 ফ্যাট)',
    snfRate: 'SNF-এর দর (₹ প্রতি 1 SNF)',
    fatCoefficient: 'ফ্যাট ফ্যাক্টর',
    snfOffset: 'যোগের সংখ্যা',
  },
  examples: {
    fat: 'ফ্যাট {{fat}} হলে দুধের দর লিটারে {{rate}} পড়বে।',
    fatSnf: 'ফ্যাট {{fat}} আর SNF {{snf}} হলে দুধের দর লিটারে {{rate}} পড়বে।',
    snfFromClr: 'CLR {{clr}} আর ফ্যাট {{fat}} হলে SNF হয় {{snf}}।',
  },
  calculator: {
    open: 'ফ্যাটের কেজি-দর থেকে হিসাব',
    label: '1 কেজি ফ্যাটের দর (₹)',
    hint: 'এতে উপরে ফ্যাটের দর নিজেই বসে যাবে। এক লিটার দুধ 1.0296 কেজি ধরা হয়।',
  },
  milkTypes: {
    title: 'গরু ও মহিষের দুধ',
    subtitle: 'দুটোর এন্ট্রি আর দর আলাদা রাখুন',
    cow: 'গরুর দুধ',
    buffalo: 'মহিষের দুধ',
    fallbackHint: 'দর খালি রাখলে উপরের সাধারণ দর ধরা হবে।',
  },
  snfFromClr: {
    title: 'CLR থেকে SNF',
    subtitle: 'SNF-এর বদলে ল্যাকটোমিটারের রিডিং লিখুন',
    formula: 'SNF = CLR ÷ 4 + ফ্যাট × ফ্যাট ফ্যাক্টর + যোগের সংখ্যা',
    hint: 'ভারতীয় স্ট্যান্ডার্ড হল 0.25 আর 0.44। অনেক ডেয়ারি 0.21 আর 0.36 ধরে।',
    outOfRange: '0 থেকে 2-এর মধ্যে সংখ্যা লিখুন',
  },
  customRates: {
    title: 'গ্রাহকদের আলাদা দরও বদলাবেন?',
    message_one: '{{name}}: এঁর আলাদা দর আছে। সেটা {{oldRate}} থেকে {{newRate}} হবে।',
    message_other:
      '{{count}} জন গ্রাহকের আলাদা দর আছে। যেমন {{name}}: এঁর দর {{oldRate}} থেকে {{newRate}} হবে।',
    move: 'ততটাই বদলান',
    keep: 'আগের দরই থাক',
  },
  summary: {
    empty: 'এখনও দর ঠিক করা নেই',
    sell: {
      flat: 'বিক্রি {{rate}}',
      fat: 'ফ্যাট ধরে বিক্রি',
      fatSnf: 'ফ্যাট ও SNF ধরে বিক্রি',
      chart: 'রেট চার্ট ধরে বিক্রি',
    },
    buy: {
      flat: 'কেনা {{rate}}',
      fat: 'ফ্যাট ধরে কেনা',
      fatSnf: 'ফ্যাট ও SNF ধরে কেনা',
      chart: 'রেট চার্ট ধরে কেনা',
    },
  },
};
