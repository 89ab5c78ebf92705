import type { Translation } from '..';

export const schedule: Translation['schedule'] = {
  title: 'बंधा दूध और छुट्टी',
  notSet: 'तय नहीं है',
  saved: 'बंधा दूध सेव हो गया',
  usual: {
    title: 'बंधा दूध',
    hint: 'सबकी एंट्री में यही मात्रा भरी मिलेगी। तय न हो तो पिछली एंट्री दोहराई जाती है।',
    frequency: 'किन दिनों',
    frequencies: { daily: 'रोज़', alternateDays: 'एक दिन छोड़कर', weekdays: 'चुने दिन' },
    nextDelivery: 'अगला दूध कब',
    tomorrow: 'कल',
    weekdayRequired: 'कम से कम एक दिन चुनें',
  },
  away: {
    title: 'छुट्टी',
    hint: 'इन दिनों सबकी एंट्री में इस ग्राहक का दूध शून्य रहेगा।',
    add: 'छुट्टी जोड़ें',
    dayCount_one: '{{count}} दिन दूध बंद',
    dayCount_other: '{{count}} दिन दूध बंद',
    resumeDate: '{{date}} से दूध फिर चालू',
    current: 'अभी बाहर',
    upcoming: '{{date}} से बाहर',
    remove: '{{dates}} की छुट्टी हटाएँ',
    removed: 'छुट्टी हटा दी',
  },
};
