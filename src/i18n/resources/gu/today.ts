import type { Translation } from '..';

export const today: Translation['today'] = {
  returnToToday: 'આજનો દિવસ જુઓ',
  progress_one: '/ {{count}} ગ્રાહક થઈ ગયા',
  progress_other: '/ {{count}} ગ્રાહકો થઈ ગયા',
  litresNeeded: 'આ ફેરામાં {{litres}} જોઈશે',
  litresRemaining: '{{litres}} આપવાનું',
  litresDelivered: '{{litres}} આપ્યું',
  queue: 'દૂધ કલેક્શન',
  onRoute: 'આ રૂટ પર',
  changeOrder: 'ક્રમ બદલો',
  unsaved: 'સેવ થયું નથી',
  unsavedCount_one: 'લખેલી {{count}} એન્ટ્રી સેવ થઈ નથી',
  unsavedCount_other: 'લખેલી {{count}} એન્ટ્રી સેવ થઈ નથી',
  status: {
    pending: 'હજી એન્ટ્રી નથી',
    skipped: 'દૂધ નથી',
    away: '{{date}} સુધી રજા',
    notScheduled: 'દૂધનો દિવસ નથી',
  },
  noCustomers: {
    title: 'તમારા પહેલા ગ્રાહક ઉમેરો',
    message: 'જેમને દૂધ વેચો છો કે જેમની પાસેથી દૂધ ખરીદો છો તે. શરૂઆતમાં ફક્ત નામ પૂરતું છે.',
  },
  emptyRoute: {
    title: 'આ રૂટ પર કોઈ નથી',
    message: 'અહીં ગ્રાહક ઉમેરો, અથવા બીજો રૂટ કે ટંક પસંદ કરો.',
  },
};
