import type { Translation } from '..';

export const storage: Translation['storage'] = {
  errors: {
    diskFull: 'कुछ सेव नहीं हुआ: फ़ोन की मेमोरी भर गई है। थोड़ी जगह खाली करके फिर कोशिश करें।',
    openFailed: 'आपकी बही खुल नहीं पाई। कुछ भी मिटाया नहीं गया है।',
    schemaTooNew: 'पहले ऐप अपडेट करें। यह बही ऐप के नए वर्ज़न में सेव हुई है।',
    statementFailed: 'फ़ोन की मेमोरी ने जवाब नहीं दिया। कुछ भी नहीं बदला। फिर कोशिश करें।',
  },
};
