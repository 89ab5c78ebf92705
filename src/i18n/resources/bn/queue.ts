import type { Translation } from '..';

export const queue: Translation['queue'] = {
  title: 'কৃষকদের লাইন',
  farmers: 'কৃষক',
  number: 'নম্বর',
  typeNumber: 'কৃষকের নম্বর লিখুন',
  unknownNumber: 'এই নম্বরে কোনো কৃষক নেই',
  findFarmer: 'কৃষক খুঁজুন',
  alreadyRecorded: 'আগেই {{litres}} লেখা আছে',
  usually: 'সাধারণত {{value}}',
  saved: 'সেভ হয়েছে: {{name}}',
  pending: 'এখনও আসেননি',
  allRecorded: 'সব কৃষক এসে গেছেন।',
  latestEntries: 'শেষ এন্ট্রিগুলো',
  empty: {
    title: 'এখনও কোনো কৃষক নেই',
    message: 'গ্রাহক যোগ করার সময় “কৃষক” বাছুন। তারপর এখানে নম্বর ধরে তাঁদের দুধ নিন।',
    action: 'কৃষক যোগ করুন',
  },
};
