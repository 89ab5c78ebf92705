import type { Translation } from '..';

export const queue: Translation['queue'] = {
  title: 'દૂધ કલેક્શન',
  farmers: 'પશુપાલકો',
  number: 'નંબર',
  typeNumber: 'પશુપાલકનો નંબર લખો',
  unknownNumber: 'આ નંબરના કોઈ પશુપાલક નથી',
  findFarmer: 'પશુપાલક શોધો',
  alreadyRecorded: 'પહેલેથી {{litres}}',
  usually: 'મોટે ભાગે {{value}}',
  saved: '{{name}} ની એન્ટ્રી સેવ થઈ',
  pending: 'આવવાના બાકી',
  allRecorded: 'બધા પશુપાલકો આવી ગયા.',
  latestEntries: 'છેલ્લી એન્ટ્રીઓ',
  empty: {
    title: 'હજી કોઈ પશુપાલક નથી',
    message: 'દૂધ ભરનાર દરેકને પશુપાલક તરીકે ઉમેરો. પછી અહીં તેમના નંબરથી દૂધ લો.',
    action: 'પશુપાલક ઉમેરો',
  },
};
