import type { Translation } from '..';

export const routes: Translation['routes'] = {
  title: 'રૂટ',
  subtitle: 'ગ્રાહકોનો ક્રમ ગોઠવવા રૂટ પર ટેપ કરો',
  routeCount_one: '{{count}} રૂટ',
  routeCount_other: '{{count}} રૂટ',
  add: 'રૂટ ઉમેરો',
  edit: 'રૂટ સુધારો',
  editNamed: '{{name}} સુધારો',
  name: 'રૂટનું નામ',
  namePlaceholder: 'શેરી, સોસાયટી કે ગામ',
  saved: 'રૂટ સેવ થયો',
  deleted: 'રૂટ કાઢી નાખ્યો',
  empty: {
    title: 'હજી કોઈ રૂટ નથી',
    message: 'તમે જે ક્રમમાં ગ્રાહકોને ત્યાં જાઓ છો, તે ક્રમની યાદી એટલે રૂટ.',
  },
  delete: {
    title: '{{name}} રૂટ કાઢી નાખવો છે?',
    message_one: 'તેના {{count}} ગ્રાહક “રૂટ વગર” માં જશે. તેમની એન્ટ્રી રહેશે.',
    message_other: 'તેના {{count}} ગ્રાહકો “રૂટ વગર” માં જશે. તેમની એન્ટ્રી રહેશે.',
  },
  order: {
    title: 'ગ્રાહકોનો ક્રમ',
    hint: 'નામ પાસેની નિશાની ખેંચીને તમે જાઓ છો તે ક્રમ ગોઠવો, અથવા નામ પર ટેપ કરીને તીર દબાવો.',
    saved: 'ક્રમ સેવ થયો',
    position: '{{name}}, {{total}} માંથી {{position}}',
    moveUp: 'ઉપર ખસેડો',
    moveDown: 'નીચે ખસેડો',
    emptyTitle: 'અહીં હજી કોઈ ગ્રાહક નથી',
    emptyMessage: 'ગ્રાહક ઉમેરતી કે તેમની વિગત સુધારતી વખતે રૂટ પસંદ કરો.',
    openCustomers: 'ગ્રાહકો જુઓ',
  },
};
