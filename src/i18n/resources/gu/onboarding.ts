import type { Translation } from '..';

export const onboarding: Translation['onboarding'] = {
  tagline: 'તમારો દૂધનો ચોપડો, પાઈ-પાઈનો સાચો હિસાબ.\nઇન્ટરનેટ વગર ચાલે છે.',
  chooseLanguage: 'તમારી ભાષા પસંદ કરો',
  progress: '{{stepCount}} માંથી પગલું {{step}}',
  skip: 'છોડો',
  finish: 'શરૂ કરો',
  name: {
    title: 'તમારા ધંધાનું નામ શું છે?',
    message: 'આ નામ તમારાં બિલ પર છપાશે.',
    placeholder: 'જેમ કે, ગોકુલ ડેરી',
  },
  prices: {
    title: 'તમારો દૂધનો ભાવ',
    message: 'તે પછીથી બદલી શકાશે, અથવા કોઈ પણ ગ્રાહકને અલગ ભાવ આપી શકાશે.',
    isBuying: 'હું પશુપાલકો પાસેથી દૂધ ખરીદું છું',
    chartHint: 'પહેલાં તમારા પશુપાલકો ઉમેરો. પછી એપ તમારું ભાવપત્રક માગશે.',
  },
};
