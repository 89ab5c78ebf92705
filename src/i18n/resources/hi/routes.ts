import type { Translation } from '..';

export const routes: Translation['routes'] = {
  title: 'रूट',
  subtitle: 'ग्राहकों का क्रम लगाने के लिए रूट दबाएँ',
  routeCount_one: '{{count}} रूट',
  routeCount_other: '{{count}} रूट',
  add: 'रूट जोड़ें',
  edit: 'रूट बदलें',
  editNamed: '{{name}} बदलें',
  name: 'रूट का नाम',
  namePlaceholder: 'गली, कॉलोनी या गाँव',
  saved: 'रूट सेव हो गया',
  deleted: 'रूट मिटा दिया',
  empty: {
    title: 'अभी कोई रूट नहीं है',
    message: 'रूट में ग्राहक उसी क्रम में दिखते हैं जिसमें आप उनके पास जाते हैं।',
  },
  delete: {
    title: 'रूट {{name}} मिटाएँ?',
    message_one: 'इसका {{count}} ग्राहक “बिना रूट” में चला जाएगा। उसका हिसाब बना रहेगा।',
    message_other: 'इसके {{count}} ग्राहक “बिना रूट” में चले जाएँगे। उनका हिसाब बना रहेगा।',
  },
  order: {
    title: 'ग्राहकों का क्रम',
    hint: 'हैंडल खींचकर अपने जाने के क्रम में लगाएँ, या नाम दबाकर तीर से खिसकाएँ।',
    saved: 'क्रम सेव हो गया',
    position: '{{name}}, {{total}} में से {{position}}',
    moveUp: 'ऊपर करें',
    moveDown: 'नीचे करें',
    emptyTitle: 'यहाँ अभी कोई ग्राहक नहीं है',
    emptyMessage: 'ग्राहक जोड़ते या बदलते समय रूट चुनें।',
    openCustomers: 'ग्राहक देखें',
  },
};
