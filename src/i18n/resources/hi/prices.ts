import type { Translation } from '..';

export const prices: Translation['prices'] = {
  title: 'दूध के भाव',
  subtitle: 'पुरानी एंट्री का भाव नहीं बदलेगा',
  selling: 'दूध की बिक्री',
  buying: 'दूध की खरीद',
  saved: 'भाव सेव हो गए',
  fields: {
    sellPricingMode: 'बिक्री का भाव कैसे लगे',
    buyPricingMode: 'खरीद का भाव कैसे लगे',
    sellRate: 'बिक्री का भाव (₹ प्रति लीटर)',
    buyRate: 'खरीद का भाव (₹ प्रति लीटर)',
    fatRate: 'फैट का भाव (₹ प्रति फैट)',
    snfRate: 'SNF का भाव (₹ प्रति SNF)',
    fatCoefficient: 'फैट फ़ैक्टर',
    snfOffset: 'जोड़ने की संख्या',
  },
  examples: {
    fat: '{{fat}} फैट वाला दूध {{rate}} लीटर पड़ेगा।',
    fatSnf: '{{fat}} फैट और {{snf}} SNF वाला दूध {{rate}} लीटर पड़ेगा।',
    snfFromClr: 'CLR {{clr}} और फैट {{fat}} से SNF {{snf}} बनेगा।',
  },
  calculator: {
    open: 'किलो फैट के भाव से निकालें',
    label: '1 किलो फैट का भाव (₹)',
    hint: 'ऊपर वाला फैट का भाव इसी से भर जाएगा। एक लीटर दूध 1.0296 किलो माना गया है।',
  },
  milkTypes: {
    title: 'गाय और भैंस का दूध',
    subtitle: 'दोनों का हिसाब और भाव अलग रखें',
    cow: 'गाय का दूध',
    buffalo: 'भैंस का दूध',
    fallbackHint: 'भाव खाली छोड़ने पर ऊपर वाला आम भाव लगेगा।',
  },
  snfFromClr: {
    title: 'CLR से SNF',
    subtitle: 'SNF की जगह लैक्टोमीटर की रीडिंग लिखें',
    formula: 'SNF = CLR ÷ 4 + फैट × फैट फ़ैक्टर + जोड़ने की संख्या',
    hint: 'भारतीय मानक 0.25 और 0.44 है। कई डेयरियाँ 0.21 और 0.36 लेती हैं।',
    outOfRange: '0 से 2 तक की संख्या लिखें',
  },
  customRates: {
    title: 'ग्राहकों के अलग भाव भी बदलें?',
    message_one: '{{name}} का अलग भाव है। बदलने पर वह {{oldRate}} से {{newRate}} हो जाएगा।',
    message_other:
      '{{count}} ग्राहकों का अलग भाव है। जैसे, बदलने पर {{name}} का भाव {{oldRate}} से {{newRate}} हो जाएगा।',
    move: 'उनका भाव भी उतना ही बदलें',
    keep: 'उनका भाव वही रखें',
  },
  summary: {
    empty: 'अभी भाव तय नहीं है',
    sell: {
      flat: 'बिक्री {{rate}}',
      fat: 'बिक्री फैट से',
      fatSnf: 'बिक्री फैट और SNF से',
      chart: 'बिक्री रेट चार्ट से',
    },
    buy: {
      flat: 'खरीद {{rate}}',
      fat: 'खरीद फैट से',
      fatSnf: 'खरीद फैट और SNF से',
      chart: 'खरीद रेट चार्ट से',
    },
  },
};
