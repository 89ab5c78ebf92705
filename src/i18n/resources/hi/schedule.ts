import type { Translation } from '..';

export const schedule: Translation['schedule'] = {
  title: 'बंधा दूध और छुट्टी',
  notSet: 'तय नहीं है',
  saved: 'सेव हो गया',
  usual: {
    title: 'बंधा दूध',
    hint: '“सबकी एंट्री” में यही मात्रा भरी मिलेगी। तय न हो तो पिछली एंट्री दोहराई जाती है।',
    frequency: 'कब-कब',
    weekdays: 'दूध के दिन',
    frequencies: { daily: 'रोज़', alternateDays: 'एक दिन छोड़कर', weekdays: 'चुने दिन' },
    nextDelivery: 'अगला दूध कब',
    tomorrow: 'कल',
    weekdayRequired: 'कम से कम एक दिन चुनें',
  },
  away: {
    title: 'छुट्टी',
    hint: 'ग्राहक की छुट्टी के दिनों में “सबकी एंट्री” में 0 दिखेगा।',
    add: 'छुट्टी जोड़ें',
    dayCount_one: '{{count}} दिन दूध बंद',
    dayCount_other: '{{count}} दिन दूध बंद',
    resumeDate: '{{date}} से दूध फिर चालू',
    current: 'अभी छुट्टी पर',
    upcoming: '{{date}} से छुट्टी',
    remove: '{{dates}} की छुट्टी हटाएँ',
    removed: 'छुट्टी हटा दी',
  },
};
