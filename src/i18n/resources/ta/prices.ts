import type { Translation } from '..';

export const prices: Translation['prices'] = {
  title: 'வழக்கமான விலை',
  subtitle: 'சேமித்த பதிவுகளின் விலை மாறாது',
  selling: 'நீங்கள் விற்கும் பால்',
  buying: 'நீங்கள் வாங்கும் பால்',
  saved: 'விலைகள் சேமிக்கப்பட்டன',
  fields: {
    sellPricingMode: 'விற்பனை விலை முறை',
    buyPricingMode: 'கொள்முதல் விலை முறை',
    sellRate: 'விற்பனை விலை (₹/லிட்டர்)',
    buyRate: 'கொள்முதல் விலை (₹/லிட்டர்)',
    fatRate: 'Fat விலை (₹/பாயிண்ட்)',
    snfRate: 'SNF விலை (₹/பாயிண்ட்)',
    fatCoefficient: 'Fat பெருக்கி',
    snfOffset: 'கூட்டும் எண்',
  },
  examples: {
    fat: 'Fat {{fat}} உள்ள பால் லிட்டருக்கு {{rate}} வரும்.',
    fatSnf: 'Fat {{fat}}, SNF {{snf}} உள்ள பால் லிட்டருக்கு {{rate}} வரும்.',
    snfFromClr: 'CLR {{clr}}, Fat {{fat}} என்றால் SNF {{snf}} வரும்.',
  },
  calculator: {
    open: 'கிலோ Fat விலையில் கணக்கிடு',
    label: '1 கிலோ Fat விலை (₹)',
    hint: 'மேலே உள்ள Fat விலை தானாக நிரம்பும். ஒரு லிட்டர் பால் 1.0296 கிலோ என்று கணக்கு.',
  },
  milkTypes: {
    title: 'பசு, எருமைப் பால்',
    subtitle: 'தனித்தனியாகப் பதிந்து விலை வைக்கலாம்',
    cow: 'பசும்பால்',
    buffalo: 'எருமைப் பால்',
    fallbackHint: 'விலையைக் காலியாக விட்டால் மேலே உள்ள பொது விலை வரும்.',
  },
  snfFromClr: {
    title: 'CLR மூலம் SNF',
    subtitle: 'SNF அளவுக்குப் பதில் லாக்டோமீட்டர் ரீடிங்கை எழுதலாம்',
    formula: 'SNF = CLR ÷ 4 + Fat × Fat பெருக்கி + கூட்டும் எண்',
    hint: 'இந்தியத் தரநிலைப்படி 0.25, 0.44. பல பால் நிறுவனங்கள் 0.21, 0.36 வைக்கின்றன.',
    outOfRange: '0 முதல் 2 வரை ஓர் எண்ணை எழுதுங்கள்',
  },
  customRates: {
    title: 'வாடிக்கையாளர்களின் தனி விலையையும் மாற்றவா?',
    message_one: '{{name}} கணக்கில் தனி விலை உள்ளது. அது {{oldRate}} என்பதிலிருந்து {{newRate}} ஆகும்.',
    message_other:
      '{{count}} வாடிக்கையாளர்களுக்குத் தனி விலை உள்ளது. உதாரணமாக, {{name}} கணக்கில் {{oldRate}} என்பது {{newRate}} ஆகும்.',
    move: 'அதே அளவு மாற்று',
    keep: 'அவர்கள் விலை இருக்கட்டும்',
  },
  summary: {
    empty: 'இன்னும் விலை வைக்கவில்லை',
    sell: {
      flat: 'விற்பனை {{rate}}',
      fat: 'Fat படி விற்பனை',
      fatSnf: 'Fat, SNF படி விற்பனை',
      chart: 'பட்டியல்படி விற்பனை',
    },
    buy: {
      flat: 'கொள்முதல் {{rate}}',
      fat: 'Fat படி கொள்முதல்',
      fatSnf: 'Fat, SNF படி கொள்முதல்',
      chart: 'பட்டியல்படி கொள்முதல்',
    },
  },
};
