import type { Translation } from '..';

export const schedule: Translation['schedule'] = {
  title: 'બાંધેલું દૂધ અને રજા',
  notSet: 'નક્કી નથી',
  saved: 'સેવ થયું',
  usual: {
    title: 'બાંધેલું દૂધ',
    hint: '“બધાની એન્ટ્રી” માં આટલું દૂધ લખેલું જ આવશે. નક્કી ન હોય તો છેલ્લી એન્ટ્રી જેટલું આવશે.',
    frequency: 'ક્યારે ક્યારે',
    weekdays: 'દૂધના વાર',
    frequencies: { daily: 'રોજ', alternateDays: 'એકાંતરે', weekdays: 'અમુક વારે' },
    nextDelivery: 'હવે પછી દૂધ ક્યારે',
    tomorrow: 'આવતીકાલે',
    weekdayRequired: 'ઓછામાં ઓછો એક દિવસ પસંદ કરો',
  },
  away: {
    title: 'રજાના દિવસો',
    hint: 'ગ્રાહકની રજા હોય તે દિવસે “બધાની એન્ટ્રી” માં શૂન્ય દેખાશે.',
    add: 'રજા ઉમેરો',
    dayCount_one: '{{count}} દિવસ દૂધ નહીં',
    dayCount_other: '{{count}} દિવસ દૂધ નહીં',
    resumeDate: '{{date}} થી દૂધ ફરી ચાલુ',
    current: 'હાલ રજા પર',
    upcoming: '{{date}} થી રજા',
    remove: 'રજા કાઢી નાખો: {{dates}}',
    removed: 'રજા કાઢી નાખી',
  },
};
