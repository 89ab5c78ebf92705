import type { Translation } from '..';

export const today: Translation['today'] = {
  returnToToday: 'ఈరోజుకు వెళ్లండి',
  progress_one: '/ {{count}} కస్టమర్‌కు అయింది',
  progress_other: '/ {{count}} కస్టమర్లకు అయింది',
  litresNeeded: 'ఈ రౌండ్‌కు {{litres}} కావాలి',
  litresRemaining: '{{litres}} పోయాలి',
  litresDelivered: '{{litres}} పోశారు',
  queue: 'క్యూ',
  onRoute: 'ఈ రూట్‌లో',
  changeOrder: 'వరుస మార్చండి',
  unsaved: 'సేవ్ కాలేదు',
  unsavedCount_one: 'రాసిన {{count}} ఎంట్రీ సేవ్ కాలేదు',
  unsavedCount_other: 'రాసిన {{count}} ఎంట్రీలు సేవ్ కాలేదు',
  status: {
    pending: 'ఇంకా రాయలేదు',
    skipped: 'పాలు లేవు',
    away: '{{date}} వరకు సెలవు',
    notScheduled: 'పాలు పోసే రోజు కాదు',
  },
  noCustomers: {
    title: 'మొదటి కస్టమర్‌ను చేర్చండి',
    message: 'మీ దగ్గర పాలు కొనేవారు, లేదా మీకు పాలు అమ్మేవారు. మొదలుపెట్టడానికి పేరు ఉంటే చాలు.',
  },
  emptyRoute: {
    title: 'ఈ రూట్‌లో ఎవరూ లేరు',
    message: 'ఇక్కడ కస్టమర్‌ను చేర్చండి, లేదా వేరే రూట్ గానీ పూట గానీ ఎంచుకోండి.',
  },
};
