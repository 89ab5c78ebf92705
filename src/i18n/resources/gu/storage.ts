import type { Translation } from '..';

export const storage: Translation['storage'] = {
  errors: {
    diskFull: 'કંઈ સેવ થયું નથી: ફોનની મેમરી ભરાઈ ગઈ છે. થોડી જગ્યા ખાલી કરીને ફરી પ્રયાસ કરો.',
    openFailed: 'તમારો ચોપડો ખૂલી શક્યો નહીં. કંઈ કાઢી નાખ્યું નથી.',
    schemaTooNew: 'પહેલાં એપ અપડેટ કરો. આ ચોપડો નવા વર્ઝનમાં સેવ થયો છે.',
    statementFailed: 'ફોનની મેમરીએ જવાબ આપ્યો નહીં. કંઈ બદલાયું નથી. ફરી પ્રયાસ કરો.',
  },
};
