import type { Translation } from '..';

export const queue: Translation['queue'] = {
  title: 'किसानों की लाइन',
  farmers: 'किसान',
  number: 'नंबर',
  typeNumber: 'किसान का नंबर लिखें',
  unknownNumber: 'इस नंबर का कोई किसान नहीं है',
  findFarmer: 'किसान खोजें',
  alreadyRecorded: 'पहले से {{litres}}',
  usually: 'अक्सर {{value}}',
  saved: '{{name}} का दूध लिख लिया',
  pending: 'अभी नहीं आए',
  allRecorded: 'सभी किसान आ चुके हैं।',
  latestEntries: 'पिछली एंट्री',
  empty: {
    title: 'अभी कोई किसान नहीं',
    message: 'पहले किसानों को जोड़ें। फिर यहाँ उनके नंबर से दूध लिखें।',
    action: 'किसान जोड़ें',
  },
};
