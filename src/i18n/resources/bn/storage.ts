import type { Translation } from '..';

export const storage: Translation['storage'] = {
  errors: {
    diskFull: 'কিছু সেভ হয়নি: ফোনের মেমরি ভরে গেছে। কিছু জায়গা খালি করে আবার চেষ্টা করুন।',
    openFailed: 'আপনার খাতা খোলা যায়নি। কিছুই মুছে যায়নি।',
    schemaTooNew: 'আগে অ্যাপ আপডেট করুন। এই খাতা আরও নতুন ভার্সনে সেভ করা।',
    statementFailed: 'ফোনের মেমরিতে সমস্যা হয়েছে। কিছুই বদলায়নি। আবার চেষ্টা করুন।',
  },
};
