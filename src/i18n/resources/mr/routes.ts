import type { Translation } from '..';

export const routes: Translation['routes'] = {
  title: 'रूट',
  subtitle: 'ग्राहकांचा क्रम लावण्यासाठी रूटवर टॅप करा',
  routeCount_one: '{{count}} रूट',
  routeCount_other: '{{count}} रूट',
  add: 'रूट जोडा',
  edit: 'रूट बदला',
  editNamed: '{{name}} बदला',
  name: 'रूटचे नाव',
  namePlaceholder: 'गल्ली, कॉलनी किंवा गाव',
  saved: 'रूट सेव्ह झाला',
  deleted: 'रूट हटवला',
  empty: {
    title: 'अजून रूट नाहीत',
    message: 'तुम्ही ज्या क्रमाने ग्राहकांकडे जाता, त्या क्रमाची यादी म्हणजे रूट.',
  },
  delete: {
    title: '{{name}} हा रूट हटवायचा?',
    message_one: 'यातील {{count}} ग्राहक “रूट नाही” मध्ये जाईल. त्यांच्या नोंदी राहतील.',
    message_other: 'यातील {{count}} ग्राहक “रूट नाही” मध्ये जातील. त्यांच्या नोंदी राहतील.',
  },
  order: {
    title: 'ग्राहकांचा क्रम',
    hint: 'नावाजवळची खूण ओढून तुम्ही जाता तसा क्रम लावा, किंवा नावावर टॅप करून बाण वापरा.',
    saved: 'क्रम सेव्ह झाला',
    position: '{{name}}, {{total}} पैकी {{position}}',
    moveUp: 'वर न्या',
    moveDown: 'खाली न्या',
    emptyTitle: 'इथे अजून ग्राहक नाहीत',
    emptyMessage: 'ग्राहक जोडताना किंवा त्यांची माहिती बदलताना रूट निवडा.',
    openCustomers: 'ग्राहक पाहा',
  },
};
