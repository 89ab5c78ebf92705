import type { Translation } from '..';

export const spreadsheet: Translation['spreadsheet'] = {
  errors: {
    emptyFile: 'এই ফাইলটি খালি।',
    fileTooLarge: 'এই ফাইলটি খুব বড়। শুধু টেবিলটা নতুন ফাইলে কপি করুন।',
    legacyExcel:
      'এই Excel ফাইলটি পুরোনো (.xls), বা এতে পাসওয়ার্ড আছে। সাধারণ .xlsx ফাইল হিসেবে সেভ করুন।',
    pdf: 'PDF পড়া যায় না। Excel (.xlsx) বা CSV ফাইল বাছুন।',
    unsupportedFormat: 'এই ধরনের ফাইল পড়া যায় না। Excel (.xlsx) বা CSV ফাইল বাছুন।',
    invalidWorkbook: 'এই ফাইলটি নষ্ট, বা Excel-এর নয়। আবার .xlsx বা CSV হিসেবে সেভ করুন।',
    invalidEncoding: 'এই ফাইলের অক্ষর পড়া যাচ্ছে না। .xlsx বা “CSV UTF-8” হিসেবে সেভ করুন।',
    invalidQuotes:
      '{{rowNumber}} নম্বর সারিতে একটা বাড়তি কোটেশন চিহ্ন (") আছে। সেটা সরিয়ে আবার চেষ্টা করুন।',
  },
};
