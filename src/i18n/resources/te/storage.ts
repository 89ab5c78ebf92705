import type { Translation } from '..';

export const storage: Translation['storage'] = {
  errors: {
    diskFull: 'ఫోన్ మెమరీ నిండిపోయింది, ఏదీ సేవ్ కాలేదు. కొంత ఖాళీ చేసి మళ్లీ ప్రయత్నించండి.',
    openFailed: 'మీ ఖాతా పుస్తకం తెరుచుకోలేదు. ఏదీ తొలగించలేదు.',
    schemaTooNew: 'ముందు యాప్ అప్‌డేట్ చేయండి. ఈ ఖాతా పుస్తకం కొత్త వెర్షన్‌లో సేవ్ చేసినది.',
    statementFailed: 'ఫోన్ మెమరీ స్పందించలేదు. ఏమీ మారలేదు. మళ్లీ ప్రయత్నించండి.',
  },
};
