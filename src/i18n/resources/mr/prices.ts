import type { Translation } from '..';

export const prices: Translation['prices'] = {
  title: 'नेहमीचे दर',
  subtitle: 'सेव्ह केलेल्या नोंदींचे दर बदलत नाहीत',
  selling: 'तुम्ही विकता ते दूध',
  buying: 'तुम्ही खरेदी करता ते दूध',
  saved: 'दर सेव्ह झाले',
  fields: {
    sellPricingMode: 'विक्री दराची पद्धत',
    buyPricingMode: 'खरेदी दराची पद्धत',
    sellRate: 'विक्री दर (₹ प्रति लिटर)',
    buyRate: 'खरेदी दर (₹ प्रति लिटर)',
    fatRate: 'फॅट दर (₹ प्रति 1.0 फॅट)',
    snfRate: 'SNF दर (₹ प्रति 1.0 SNF)',
    fatCoefficient: 'फॅट फॅक्टर',
    snfOffset: 'बेरजेचा आकडा',
  },
  examples: {
    fat: '{{fat}} फॅटच्या दुधाचा दर लिटरला {{rate}} येतो.',
    fatSnf: '{{fat}} फॅट आणि {{snf}} SNF च्या दुधाचा दर लिटरला {{rate}} येतो.',
    snfFromClr: 'CLR {{clr}} आणि फॅट {{fat}} असेल, तर SNF {{snf}} येते.',
  },
  calculator: {
    open: 'किलो फॅटचा दर वापरा',
    label: '1 किलो फॅटचा दर (₹)',
    hint: 'यावरून वरचा फॅट दर भरला जातो. एक लिटर दूध 1.0296 किलो धरले आहे.',
  },
  milkTypes: {
    title: 'गाईचे आणि म्हशीचे दूध',
    subtitle: 'नोंद आणि दर वेगवेगळे ठेवा',
    cow: 'गाईचे दूध',
    buffalo: 'म्हशीचे दूध',
    fallbackHint: 'दर रिकामा ठेवल्यास वरचा नेहमीचा दर लागेल.',
  },
  snfFromClr: {
    title: 'CLR वरून SNF',
    subtitle: 'SNF ऐवजी लॅक्टोमीटरची डिग्री लिहा',
    formula: 'SNF = CLR ÷ 4 + फॅट × फॅट फॅक्टर + बेरजेचा आकडा',
    hint: 'भारतीय मानक 0.25 आणि 0.44 आहे. अनेक डेअऱ्या 0.21 आणि 0.36 वापरतात.',
    outOfRange: '0 ते 2 मधला आकडा लिहा',
  },
  customRates: {
    title: 'ग्राहकांचे वेगळे दरही बदलायचे?',
    message_one: '{{name}} यांचा दर वेगळा आहे. बदलल्यास तो {{oldRate}} वरून {{newRate}} होईल.',
    message_other:
      '{{count}} ग्राहकांचे दर वेगळे आहेत. उदा. बदलल्यास {{name}} यांचा दर {{oldRate}} वरून {{newRate}} होईल.',
    move: 'तेवढ्याच फरकाने बदला',
    keep: 'त्यांचे दर तसेच ठेवा',
  },
  summary: {
    empty: 'अजून दर ठरवलेला नाही',
    sell: {
      flat: 'विक्री {{rate}}',
      fat: 'विक्री फॅटनुसार',
      fatSnf: 'विक्री फॅट व SNF नुसार',
      chart: 'विक्री दरपत्रकानुसार',
    },
    buy: {
      flat: 'खरेदी {{rate}}',
      fat: 'खरेदी फॅटनुसार',
      fatSnf: 'खरेदी फॅट व SNF नुसार',
      chart: 'खरेदी दरपत्रकानुसार',
    },
  },
};
