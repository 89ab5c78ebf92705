import type { Translation } from '..';

export const schedule: Translation['schedule'] = {
  title: 'వాడుక పాలు, సెలవులు',
  notSet: 'పెట్టలేదు',
  saved: 'సేవ్ అయింది',
  usual: {
    title: 'వాడుక పాలు',
    hint: '“అందరి ఎంట్రీ” పేజీలో ఈ లీటర్లు ముందే వస్తాయి. ఇవి లేకపోతే చివరి ఎంట్రీలోని లీటర్లు వస్తాయి.',
    frequency: 'ఎప్పుడెప్పుడు',
    weekdays: 'పాలు పోసే రోజులు',
    frequencies: { daily: 'రోజూ', alternateDays: 'రోజు విడిచి రోజు', weekdays: 'కొన్ని రోజులు' },
    nextDelivery: 'మళ్లీ పాలు పోసే రోజు',
    tomorrow: 'రేపు',
    weekdayRequired: 'కనీసం ఒక రోజు ఎంచుకోండి',
  },
  away: {
    title: 'సెలవు రోజులు',
    hint: 'కస్టమర్ సెలవు రోజుల్లో “అందరి ఎంట్రీ” పేజీలో వారికి సున్నా కనిపిస్తుంది.',
    add: 'సెలవు చేర్చండి',
    dayCount_one: '{{count}} రోజు పాలు లేవు',
    dayCount_other: '{{count}} రోజులు పాలు లేవు',
    resumeDate: '{{date}} నుంచి మళ్లీ పాలు',
    current: 'ఇప్పుడు సెలవు',
    upcoming: '{{date}} నుంచి సెలవు',
    remove: '{{dates}} తీసేయండి',
    removed: 'సెలవు రోజులు తీసేశారు',
  },
};
