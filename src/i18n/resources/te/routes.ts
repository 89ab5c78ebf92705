import type { Translation } from '..';

export const routes: Translation['routes'] = {
  title: 'రూట్లు',
  subtitle: 'కస్టమర్లను వరుసలో పెట్టడానికి రూట్ నొక్కండి',
  routeCount_one: '{{count}} రూట్',
  routeCount_other: '{{count}} రూట్లు',
  add: 'రూట్ చేర్చండి',
  edit: 'రూట్ మార్చండి',
  editNamed: '{{name}} మార్చండి',
  name: 'రూట్ పేరు',
  namePlaceholder: 'వీధి, కాలనీ లేదా ఊరు',
  saved: 'రూట్ సేవ్ అయింది',
  deleted: 'రూట్ తొలగించారు',
  empty: {
    title: 'ఇంకా రూట్లు లేవు',
    message: 'మీరు వెళ్లే వరుసలో కస్టమర్లను చూపేదే రూట్.',
  },
  delete: {
    title: '“{{name}}” తొలగించాలా?',
    message_one: 'ఇందులోని {{count}} కస్టమర్ “రూట్ లేదు” కిందికి మారతారు. వారి లెక్కలు అలాగే ఉంటాయి.',
    message_other: 'ఇందులోని {{count}} మంది కస్టమర్లు “రూట్ లేదు” కిందికి మారతారు. వారి లెక్కలు అలాగే ఉంటాయి.',
  },
  order: {
    title: 'కస్టమర్ల వరుస',
    hint: 'హ్యాండిల్ పట్టి మీరు వెళ్లే వరుసలోకి లాగండి, లేదా పేరు నొక్కి బాణం గుర్తులు వాడండి.',
    saved: 'వరుస సేవ్ అయింది',
    position: '{{name}}, {{total}} మందిలో స్థానం {{position}}',
    moveUp: 'పైకి జరపండి',
    moveDown: 'కిందికి జరపండి',
    emptyTitle: 'ఇక్కడ ఇంకా కస్టమర్లు లేరు',
    emptyMessage: 'కస్టమర్‌ను చేర్చేటప్పుడు లేదా వివరాలు మార్చేటప్పుడు రూట్ ఎంచుకోండి.',
    openCustomers: 'కస్టమర్లను చూడండి',
  },
};
