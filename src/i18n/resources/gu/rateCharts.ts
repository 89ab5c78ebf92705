import type { Translation } from '..';

export const rateCharts: Translation['rateCharts'] = {
  errors: {
    headerMissing:
      'લાઇન {{row}}, કોલમ {{column}}: આ ભાવપત્રક લાગતું નથી. તેમાં “ફેટ” અને “ભાવ” નામની કોલમ જોઈએ, અથવા ડાબી બાજુ અને ઉપર રીડિંગ લખેલાં જોઈએ.',
    ambiguousAxes:
      'લાઇન {{row}}, કોલમ {{column}}: ડાબી બાજુ કયું રીડિંગ છે તે જણાવવા આ ખાનામાં ફેટ, SNF કે CLR લખો.',
    fatInvalid: 'લાઇન {{row}}, કોલમ {{column}} માં “{{text}}” છે. ત્યાં 2.0 થી 12.0 સુધીના ફેટ જોઈએ.',
    snfInvalid: 'લાઇન {{row}}, કોલમ {{column}} માં “{{text}}” છે. ત્યાં 6.0 થી 11.0 સુધીનું SNF જોઈએ.',
    clrInvalid: 'લાઇન {{row}}, કોલમ {{column}} માં “{{text}}” છે. ત્યાં 15 થી 40 સુધીનું CLR જોઈએ.',
    rateInvalid: 'લાઇન {{row}}, કોલમ {{column}} માં “{{text}}” છે. ત્યાં ભાવ જોઈએ, જેમ કે 35.50.',
    rateRepeated: 'લાઇન {{row}}, કોલમ {{column}}: આ રીડિંગનો બીજો ભાવ પહેલેથી છે. એક જ રાખો.',
    ratesMissing: 'લાઇન {{row}}, કોલમ {{column}}: આ કોલમના નામ નીચે કોઈ ભાવ નથી.',
    headingMissing: 'લાઇન {{row}}, કોલમ {{column}} માં “{{text}}” છે, પણ આ કોલમનું નામ નથી.',
    milkTypeInvalid: 'લાઇન {{row}}, કોલમ {{column}} માં “{{text}}” છે. ત્યાં ગાય, ભેંસ કે મિક્સ જોઈએ.',
  },
  title: 'ભાવપત્રક',
  subtitle: 'દરેક ફેટ માટે તમારી ડેરીનો ભાવ',
  fromDate: '{{date}} થી',
  startDate: 'ક્યારથી લાગુ',
  rateLabel: 'ભાવ (₹ લિટર દીઠ)',
  editHint: 'ભાવ લિટર દીઠ ₹ માં છે. બદલવા માટે ભાવ પર ટેપ કરો.',
  blankHint: 'ખાલી રાખશો તો દરેક એન્ટ્રીમાં ભાવ લખવો પડશે.',
  blankCell: 'ભાવ નથી',
  saved: 'ભાવપત્રક સેવ થયું',
  deleted: 'ભાવપત્રક કાઢી નાખ્યું',
  milkTypes: { mixed: 'અન્ય દૂધ', cow: 'ગાયનું દૂધ', buffalo: 'ભેંસનું દૂધ' },
  axes: { fat: 'ફક્ત ફેટ', fatSnf: 'ફેટ + SNF', fatClr: 'ફેટ + CLR' },
  statuses: { upcoming: 'આવનારું', current: 'ચાલુ', superseded: 'જૂનું' },
  pager: {
    label: '{{label}} · {{pageCount}} માંથી પાનું {{page}}',
    previous: 'પહેલાંની કોલમ',
    next: 'પછીની કોલમ',
  },
  empty: {
    title: 'હજી ભાવપત્રક નથી',
    message: 'તમારી ડેરીની Excel કે CSV ફાઇલ પસંદ કરો, અથવા મૂળ ભાવ પરથી ભાવપત્રક બનાવો.',
  },
  import: { action: 'ફાઇલમાંથી લો', failed: 'ફાઇલમાંથી ભાવપત્રક લઈ શકાયું નહીં' },
  irregular: {
    title_one: '{{count}} ભાવ ઘટે છે કે અચાનક વધે છે',
    title_other: '{{count}} ભાવ ઘટે છે કે અચાનક વધે છે',
    subtitle: 'લખ્યા મુજબ જ લાગશે. ટેપ કરીને દરેક તપાસો.',
    label: 'અસામાન્ય ભાવ',
  },
  preview: {
    title: 'ભાવપત્રક તપાસો',
    otherMilkHint: 'જે દૂધનું પોતાનું ભાવપત્રક ન હોય તેને આ લાગુ પડે છે.',
    severalCharts: 'ફાઇલમાં દરેક દૂધનું ભાવપત્રક છે. તે બધાં સેવ થશે.',
    enablesMilkTypes:
      'ફાઇલમાં દરેક દૂધનું ભાવપત્રક છે. સેવ કરવાથી “ગાય અને ભેંસનું દૂધ” ચાલુ થશે; પછી દરેક પશુપાલકનું દૂધ પસંદ કરો.',
  },
  replace: { title: '{{date}} થી લાગુ ભાવપત્રક બદલવું છે?', confirm: 'બદલો' },
  delete: {
    title: 'આ ભાવપત્રક કાઢી નાખવું છે?',
    message: 'સેવ કરેલી એન્ટ્રીના ભાવ બદલાશે નહીં. અગાઉનું ભાવપત્રક હશે તો નવી એન્ટ્રીને તે લાગુ પડશે.',
  },
  buyingMode: {
    title: 'ભાવપત્રક મુજબ દૂધ ખરીદવું છે?',
    message: 'નવી ખરીદીમાં ભાવપત્રકનો ભાવ લાગશે. જે પશુપાલકની ભાવની રીત અલગ હશે, તેમની એમ જ રહેશે.',
    confirm: 'ભાવપત્રક મુજબ ખરીદો',
    cancel: 'હમણાં નહીં',
    current: 'હાલની રીત: {{mode}}',
  },
  revision: {
    title: 'બધા ભાવ વધારો કે ઘટાડો',
    raise: 'વધારો',
    lower: 'ઘટાડો',
    amount: 'કેટલો ફરક (₹ લિટર દીઠ)',
    result: 'ભાવ {{range}} થશે',
  },
  generator: {
    title: 'ભાવપત્રક બનાવો',
    subtitle: 'મૂળ ભાવ અને વધઘટ પરથી',
    axes: 'ભાવ શેના પરથી નક્કી થાય',
    baseRate: 'મૂળ ભાવ (₹ લિટર દીઠ)',
    baseReading: 'મૂળ ભાવ માટે {{reading}}',
    increments: {
      fat: 'દર 0.1 ફેટ પર ફરક (₹)',
      snf: 'દર 0.1 SNF પર ફરક (₹)',
      clr: 'દર 1 CLR પર ફરક (₹)',
    },
    minimum: '{{reading}} ક્યાંથી',
    maximum: '{{reading}} ક્યાં સુધી',
    reversedRange: 'પહેલા રીડિંગથી ઓછું ન હોવું જોઈએ',
    preview: 'ભાવપત્રક જુઓ',
  },
};
