import type { Translation } from '..';

export const schedule: Translation['schedule'] = {
  title: 'रतीब आणि खाडे',
  notSet: 'ठरवलेले नाही',
  saved: 'सेव्ह झाले',
  usual: {
    title: 'रतीब',
    hint: '“सर्वांची नोंद” मध्ये एवढे दूध आधीच भरलेले दिसेल. रतीब नसेल, तर मागील नोंदीइतके दिसेल.',
    frequency: 'कोणत्या दिवशी',
    weekdays: 'दुधाचे वार',
    frequencies: { daily: 'रोज', alternateDays: 'दिवसाआड', weekdays: 'ठराविक वार' },
    nextDelivery: 'पुढचे दूध कधी',
    tomorrow: 'उद्या',
    weekdayRequired: 'किमान एक वार निवडा',
  },
  away: {
    title: 'खाडे',
    hint: 'ग्राहकाचा खाडा असेल त्या दिवशी “सर्वांची नोंद” मध्ये शून्य दिसेल.',
    add: 'खाडे नोंदवा',
    dayCount_one: '{{count}} दिवस दूध नाही',
    dayCount_other: '{{count}} दिवस दूध नाही',
    resumeDate: '{{date}} पासून दूध पुन्हा सुरू',
    current: 'सध्या खाडा',
    upcoming: '{{date}} पासून खाडा',
    remove: 'खाडे हटवा: {{dates}}',
    removed: 'खाडे हटवले',
  },
};
