import type { Translation } from '..';

export const rateCharts: Translation['rateCharts'] = {
  errors: {
    headerMissing:
      'সারি {{row}}, কলাম {{column}}: এটা রেট চার্ট বলে মনে হচ্ছে না। “ফ্যাট” আর “দর” নামের কলাম, অথবা বাঁ দিকে আর উপরে রিডিং থাকতে হবে।',
    ambiguousAxes:
      'সারি {{row}}, কলাম {{column}}: বাঁ দিকে কোন রিডিং আছে বোঝাতে এই ঘরে ফ্যাট, SNF বা CLR লিখুন।',
    fatInvalid:
      'সারি {{row}}, কলাম {{column}}: “{{text}}” লেখা আছে। এখানে 2.0 থেকে 12.0 পর্যন্ত ফ্যাট লিখুন।',
    snfInvalid:
      'সারি {{row}}, কলাম {{column}}: “{{text}}” লেখা আছে। এখানে 6.0 থেকে 11.0 পর্যন্ত SNF লিখুন।',
    clrInvalid:
      'সারি {{row}}, কলাম {{column}}: “{{text}}” লেখা আছে। এখানে 15 থেকে 40 পর্যন্ত CLR লিখুন।',
    rateInvalid: 'সারি {{row}}, কলাম {{column}}: “{{text}}” লেখা আছে। এখানে দর লিখুন, যেমন 35.50।',
    rateRepeated:
      'সারি {{row}}, কলাম {{column}}: এই রিডিংয়ের অন্য একটা দর আগেই লেখা আছে। একটাই রাখুন।',
    ratesMissing: 'সারি {{row}}, কলাম {{column}}: এর নিচে কোনো দর লেখা নেই।',
    headingMissing: 'সারি {{row}}, কলাম {{column}}: “{{text}}” লেখা আছে, কিন্তু এই কলামের নাম নেই।',
    milkTypeInvalid:
      'সারি {{row}}, কলাম {{column}}: “{{text}}” লেখা আছে। এখানে গরু, মহিষ বা মিশ্র লিখুন।',
  },
  title: 'রেট চার্ট',
  subtitle: 'কত ফ্যাটে আপনার ডেয়ারির কত দর',
  fromDate: '{{date}} থেকে',
  startDate: 'কবে থেকে চালু',
  rateLabel: 'দর (₹ প্রতি লিটার)',
  editHint: 'সব দর ₹ প্রতি লিটারে। বদলাতে দরের উপর টিপুন।',
  blankHint: 'খালি রাখলে প্রতি এন্ট্রিতে দর লিখতে হবে।',
  blankCell: 'দর নেই',
  saved: 'রেট চার্ট সেভ হয়েছে',
  deleted: 'রেট চার্ট মোছা হয়েছে',
  milkTypes: { mixed: 'অন্য দুধ', cow: 'গরুর দুধ', buffalo: 'মহিষের দুধ' },
  axes: { fat: 'শুধু ফ্যাট', fatSnf: 'ফ্যাট + SNF', fatClr: 'ফ্যাট + CLR' },
  statuses: { upcoming: 'চালু হবে', current: 'এখন চালু', superseded: 'পুরোনো' },
  pager: {
    label: '{{label}} · পাতা {{page}} / {{pageCount}}',
    previous: 'আগের কলাম',
    next: 'পরের কলাম',
  },
  empty: {
    title: 'এখনও রেট চার্ট নেই',
    message: 'আপনার ডেয়ারির Excel বা CSV ফাইল থেকে চার্ট আনুন, অথবা মূল দর থেকে চার্ট তৈরি করুন।',
  },
  import: { action: 'ফাইল থেকে আনুন', failed: 'ফাইল থেকে চার্ট আনা যায়নি' },
  irregular: {
    title_one: '{{count}}টি দর হঠাৎ কমেছে বা বেড়েছে',
    title_other: '{{count}}টি দর হঠাৎ কমেছে বা বেড়েছে',
    subtitle: 'যা লেখা আছে, তাই ধরা হবে। টিপে প্রতিটা মিলিয়ে নিন।',
    label: 'অস্বাভাবিক দর',
  },
  preview: {
    title: 'চার্ট মিলিয়ে নিন',
    otherMilkHint: 'যে দুধের নিজের চার্ট নেই, তার জন্য এটা ধরা হবে।',
    severalCharts: 'ফাইলে প্রতি ধরনের দুধের আলাদা চার্ট আছে। সবগুলোই সেভ হবে।',
    enablesMilkTypes:
      'ফাইলে প্রতি ধরনের দুধের আলাদা চার্ট আছে। সেভ করলে গরু ও মহিষের দুধ আলাদা করে চালু হবে; তারপর প্রত্যেক কৃষকের দুধের ধরন বাছুন।',
  },
  replace: { title: '{{date}} থেকে চালু চার্টটি বদলে দেবেন?', confirm: 'বদলে দিন' },
  delete: {
    title: 'এই চার্ট মুছবেন?',
    message: 'সেভ করা এন্ট্রির দর বদলাবে না। আগের কোনো চার্ট থাকলে নতুন এন্ট্রিতে সেটা ধরা হবে।',
  },
  buyingMode: {
    title: 'রেট চার্ট ধরে দুধ কিনবেন?',
    message: 'এখন থেকে কেনার দর চার্ট থেকে বসবে। যে কৃষকের দরের নিয়ম আলাদা, তাঁরটা বদলাবে না।',
    confirm: 'চার্ট ধরে কিনুন',
    cancel: 'এখন নয়',
    current: 'এখন কেনার নিয়ম: {{mode}}',
  },
  revision: {
    title: 'সব দর বাড়ান বা কমান',
    raise: 'বাড়ান',
    lower: 'কমান',
    amount: 'কতটা (₹ প্রতি লিটার)',
    result: 'দর হবে {{range}}',
  },
  generator: {
    title: 'চার্ট তৈরি করুন',
    subtitle: 'মূল দর আর ধাপ থেকে',
    axes: 'দর কী ধরে হবে',
    baseRate: 'মূল দর (₹ প্রতি লিটার)',
    baseReading: 'মূল দরের {{reading}}',
    increments: {
      fat: 'প্রতি 0.1 ফ্যাটে তফাত (₹)',
      snf: 'প্রতি 0.1 SNF-এ তফাত (₹)',
      clr: 'প্রতি 1 CLR-এ তফাত (₹)',
    },
    minimum: 'সবচেয়ে কম {{reading}}',
    maximum: 'সবচেয়ে বেশি {{reading}}',
    reversedRange: 'প্রথম রিডিংয়ের চেয়ে কম হলে চলবে না',
    preview: 'চার্ট দেখুন',
  },
};
