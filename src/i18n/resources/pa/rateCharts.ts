import type { Translation } from '..';

export const rateCharts: Translation['rateCharts'] = {
  errors: {
    headerMissing:
      'ਲਾਈਨ {{row}}, ਕਾਲਮ {{column}}: ਇਹ ਰੇਟ ਚਾਰਟ ਨਹੀਂ ਲੱਗਦਾ। ਇਸ ਵਿੱਚ “ਫੈਟ” ਅਤੇ “ਰੇਟ” ਨਾਮ ਦੇ ਕਾਲਮ ਹੋਣ, ਜਾਂ ਖੱਬੇ ਪਾਸੇ ਅਤੇ ਉੱਪਰ ਰੀਡਿੰਗਾਂ ਲਿਖੀਆਂ ਹੋਣ।',
    ambiguousAxes:
      'ਲਾਈਨ {{row}}, ਕਾਲਮ {{column}}: ਇਸ ਖਾਨੇ ਵਿੱਚ ਫੈਟ, SNF ਜਾਂ CLR ਲਿਖ ਕੇ ਦੱਸੋ ਕਿ ਖੱਬੇ ਪਾਸੇ ਕਿਹੜੀ ਰੀਡਿੰਗ ਹੈ।',
    fatInvalid: 'ਲਾਈਨ {{row}}, ਕਾਲਮ {{column}} ਵਿੱਚ “{{text}}” ਲਿਖਿਆ ਹੈ। ਇੱਥੇ 2.0 ਤੋਂ 12.0 ਤੱਕ ਫੈਟ ਲਿਖੋ।',
    snfInvalid: 'ਲਾਈਨ {{row}}, ਕਾਲਮ {{column}} ਵਿੱਚ “{{text}}” ਲਿਖਿਆ ਹੈ। ਇੱਥੇ 6.0 ਤੋਂ 11.0 ਤੱਕ SNF ਲਿਖੋ।',
    clrInvalid: 'ਲਾਈਨ {{row}}, ਕਾਲਮ {{column}} ਵਿੱਚ “{{text}}” ਲਿਖਿਆ ਹੈ। ਇੱਥੇ 15 ਤੋਂ 40 ਤੱਕ CLR ਲਿਖੋ।',
    rateInvalid: 'ਲਾਈਨ {{row}}, ਕਾਲਮ {{column}} ਵਿੱਚ “{{text}}” ਲਿਖਿਆ ਹੈ। ਇੱਥੇ ਰੇਟ ਲਿਖੋ, ਜਿਵੇਂ 35.50।',
    rateRepeated: 'ਲਾਈਨ {{row}}, ਕਾਲਮ {{column}}: ਇਸ ਰੀਡਿੰਗ ਦਾ ਇੱਕ ਹੋਰ ਰੇਟ ਪਹਿਲਾਂ ਹੀ ਲਿਖਿਆ ਹੈ। ਇੱਕੋ ਰੱਖੋ।',
    ratesMissing: 'ਲਾਈਨ {{row}}, ਕਾਲਮ {{column}}: ਇਸ ਦੇ ਹੇਠਾਂ ਕੋਈ ਰੇਟ ਨਹੀਂ ਲਿਖਿਆ।',
    headingMissing:
      'ਲਾਈਨ {{row}}, ਕਾਲਮ {{column}} ਵਿੱਚ “{{text}}” ਲਿਖਿਆ ਹੈ, ਪਰ ਇਸ ਕਾਲਮ ਦਾ ਨਾਮ ਨਹੀਂ ਲਿਖਿਆ।',
    milkTypeInvalid: 'ਲਾਈਨ {{row}}, ਕਾਲਮ {{column}} ਵਿੱਚ “{{text}}” ਲਿਖਿਆ ਹੈ। ਇੱਥੇ ਗਾਂ, ਮੱਝ ਜਾਂ ਮਿਕਸ ਲਿਖੋ।',
  },
  title: 'ਰੇਟ ਚਾਰਟ',
  subtitle: 'ਹਰ ਫੈਟ ਲਈ ਤੁਹਾਡੀ ਡੇਅਰੀ ਦਾ ਰੇਟ',
  fromDate: '{{date}} ਤੋਂ',
  startDate: 'ਕਦੋਂ ਤੋਂ ਲਾਗੂ',
  rateLabel: 'ਰੇਟ (₹ ਪ੍ਰਤੀ ਲੀਟਰ)',
  editHint: 'ਰੇਟ ₹ ਪ੍ਰਤੀ ਲੀਟਰ ਵਿੱਚ ਹਨ। ਬਦਲਣ ਲਈ ਰੇਟ ਦਬਾਓ।',
  blankHint: 'ਖਾਲੀ ਛੱਡੋਗੇ ਤਾਂ ਹਰ ਐਂਟਰੀ ਵਿੱਚ ਰੇਟ ਪੁੱਛਿਆ ਜਾਵੇਗਾ।',
  blankCell: 'ਰੇਟ ਨਹੀਂ',
  saved: 'ਰੇਟ ਚਾਰਟ ਸੇਵ ਹੋ ਗਿਆ',
  deleted: 'ਰੇਟ ਚਾਰਟ ਮਿਟਾ ਦਿੱਤਾ',
  milkTypes: { mixed: 'ਹੋਰ ਦੁੱਧ', cow: 'ਗਾਂ ਦਾ ਦੁੱਧ', buffalo: 'ਮੱਝ ਦਾ ਦੁੱਧ' },
  axes: { fat: 'ਸਿਰਫ਼ ਫੈਟ', fatSnf: 'ਫੈਟ + SNF', fatClr: 'ਫੈਟ + CLR' },
  statuses: { upcoming: 'ਆਉਣ ਵਾਲਾ', current: 'ਹੁਣ ਲਾਗੂ', superseded: 'ਪੁਰਾਣਾ' },
  pager: {
    label: '{{label}} · ਪੰਨਾ {{page}} / {{pageCount}}',
    previous: 'ਪਿਛਲੇ ਕਾਲਮ',
    next: 'ਅਗਲੇ ਕਾਲਮ',
  },
  empty: {
    title: 'ਹਾਲੇ ਕੋਈ ਰੇਟ ਚਾਰਟ ਨਹੀਂ',
    message: 'ਆਪਣੀ ਡੇਅਰੀ ਦੀ Excel ਜਾਂ CSV ਫਾਈਲ ਤੋਂ ਚਾਰਟ ਜੋੜੋ, ਜਾਂ ਬੇਸ ਰੇਟ ਤੋਂ ਚਾਰਟ ਬਣਾਓ।',
  },
  import: { action: 'ਫਾਈਲ ਤੋਂ ਜੋੜੋ', failed: 'ਫਾਈਲ ਤੋਂ ਚਾਰਟ ਨਹੀਂ ਜੁੜਿਆ' },
  irregular: {
    title_one: '{{count}} ਰੇਟ ਇੱਕਦਮ ਘਟਦਾ ਜਾਂ ਵਧਦਾ ਹੈ',
    title_other: '{{count}} ਰੇਟ ਇੱਕਦਮ ਘਟਦੇ ਜਾਂ ਵਧਦੇ ਹਨ',
    subtitle: 'ਜੋ ਲਿਖਿਆ ਹੈ, ਉਹੀ ਲੱਗੇਗਾ। ਹਰ ਇੱਕ ਚੈੱਕ ਕਰਨ ਲਈ ਦਬਾਓ।',
    label: 'ਸ਼ੱਕੀ ਰੇਟ',
  },
  preview: {
    title: 'ਚਾਰਟ ਚੈੱਕ ਕਰੋ',
    otherMilkHint: 'ਜਿਸ ਦੁੱਧ ਦਾ ਆਪਣਾ ਚਾਰਟ ਨਹੀਂ, ਉਸ ’ਤੇ ਇਹ ਲੱਗੇਗਾ।',
    severalCharts: 'ਫਾਈਲ ਵਿੱਚ ਹਰ ਦੁੱਧ ਦਾ ਵੱਖਰਾ ਚਾਰਟ ਹੈ। ਸਾਰੇ ਸੇਵ ਹੋਣਗੇ।',
    enablesMilkTypes:
      'ਫਾਈਲ ਵਿੱਚ ਹਰ ਦੁੱਧ ਦਾ ਵੱਖਰਾ ਚਾਰਟ ਹੈ। ਸੇਵ ਕਰਨ ਨਾਲ ਗਾਂ ਅਤੇ ਮੱਝ ਦਾ ਦੁੱਧ ਵੱਖ-ਵੱਖ ਚਾਲੂ ਹੋ ਜਾਵੇਗਾ; ਫਿਰ ਹਰ ਕਿਸਾਨ ਦੇ ਦੁੱਧ ਦੀ ਕਿਸਮ ਚੁਣੋ।',
  },
  replace: { title: '{{date}} ਤੋਂ ਲਾਗੂ ਚਾਰਟ ਬਦਲਣਾ ਹੈ?', confirm: 'ਬਦਲੋ' },
  delete: {
    title: 'ਇਹ ਚਾਰਟ ਮਿਟਾਉਣਾ ਹੈ?',
    message: 'ਸੇਵ ਹੋਈਆਂ ਐਂਟਰੀਆਂ ਦੇ ਰੇਟ ਨਹੀਂ ਬਦਲਣਗੇ। ਕੋਈ ਪਿਛਲਾ ਚਾਰਟ ਹੋਇਆ, ਤਾਂ ਨਵੀਆਂ ਐਂਟਰੀਆਂ ’ਤੇ ਉਹ ਲੱਗੇਗਾ।',
  },
  buyingMode: {
    title: 'ਦੁੱਧ ਰੇਟ ਚਾਰਟ ਨਾਲ ਖਰੀਦਣਾ ਹੈ?',
    message: 'ਨਵੀਂ ਖਰੀਦ ਦਾ ਰੇਟ ਚਾਰਟ ਤੋਂ ਲੱਗੇਗਾ। ਜਿਸ ਕਿਸਾਨ ਦਾ ਰੇਟ ਦਾ ਤਰੀਕਾ ਵੱਖਰਾ ਹੈ, ਉਸ ਦਾ ਉਹੀ ਰਹੇਗਾ।',
    confirm: 'ਚਾਰਟ ਨਾਲ ਖਰੀਦੋ',
    cancel: 'ਹਾਲੇ ਨਹੀਂ',
    current: 'ਖਰੀਦ ਦਾ ਹੁਣ ਵਾਲਾ ਤਰੀਕਾ: {{mode}}',
  },
  revision: {
    title: 'ਸਾਰੇ ਰੇਟ ਵਧਾਓ ਜਾਂ ਘਟਾਓ',
    raise: 'ਵਧਾਓ',
    lower: 'ਘਟਾਓ',
    amount: 'ਕਿੰਨਾ (₹ ਪ੍ਰਤੀ ਲੀਟਰ)',
    result: 'ਰੇਟ {{range}} ਹੋ ਜਾਣਗੇ',
  },
  generator: {
    title: 'ਚਾਰਟ ਬਣਾਓ',
    subtitle: 'ਬੇਸ ਰੇਟ ਅਤੇ ਵਾਧੇ-ਘਾਟੇ ਤੋਂ',
    axes: 'ਰੇਟ ਕਿਸ ਤੋਂ ਬਣਦਾ ਹੈ',
    baseRate: 'ਬੇਸ ਰੇਟ (₹ ਪ੍ਰਤੀ ਲੀਟਰ)',
    baseReading: 'ਬੇਸ ਰੇਟ ਲਈ {{reading}}',
    increments: {
      fat: 'ਹਰ 0.1 ਫੈਟ ਪਿੱਛੇ ਫ਼ਰਕ (₹)',
      snf: 'ਹਰ 0.1 SNF ਪਿੱਛੇ ਫ਼ਰਕ (₹)',
      clr: 'ਹਰ 1 CLR ਪਿੱਛੇ ਫ਼ਰਕ (₹)',
    },
    minimum: 'ਘੱਟੋ-ਘੱਟ {{reading}}',
    maximum: 'ਵੱਧ ਤੋਂ ਵੱਧ {{reading}}',
    reversedRange: 'ਪਹਿਲੀ ਰੀਡਿੰਗ ਤੋਂ ਘੱਟ ਨਾ ਹੋਵੇ',
    preview: 'ਚਾਰਟ ਦੇਖੋ',
  },
};
