import type { Translation } from '..';

export const rateCharts: Translation['rateCharts'] = {
  errors: {
    headerMissing:
      'लाइन {{row}}, कॉलम {{column}}: यह रेट चार्ट नहीं लगता। इसमें “फैट” और “भाव” नाम के कॉलम हों, या बाईं ओर और ऊपर रीडिंग लिखी हों।',
    ambiguousAxes:
      'लाइन {{row}}, कॉलम {{column}}: इस खाने में फैट, SNF या CLR लिखकर बताएँ कि बाईं ओर कौन-सी रीडिंग है।',
    fatInvalid: 'लाइन {{row}}, कॉलम {{column}} में “{{text}}” लिखा है। यहाँ 2.0 से 12.0 तक फैट चाहिए।',
    snfInvalid: 'लाइन {{row}}, कॉलम {{column}} में “{{text}}” लिखा है। यहाँ 6.0 से 11.0 तक SNF चाहिए।',
    clrInvalid: 'लाइन {{row}}, कॉलम {{column}} में “{{text}}” लिखा है। यहाँ 15 से 40 तक CLR चाहिए।',
    rateInvalid: 'लाइन {{row}}, कॉलम {{column}} में “{{text}}” लिखा है। यहाँ भाव चाहिए, जैसे 35.50।',
    rateRepeated: 'लाइन {{row}}, कॉलम {{column}}: इस रीडिंग का दूसरा भाव पहले से लिखा है। एक ही रखें।',
    ratesMissing: 'लाइन {{row}}, कॉलम {{column}}: इसके नीचे कोई भाव नहीं लिखा है।',
    headingMissing:
      'लाइन {{row}}, कॉलम {{column}} में “{{text}}” लिखा है, पर इस कॉलम के ऊपर कुछ नहीं लिखा।',
    milkTypeInvalid:
      'लाइन {{row}}, कॉलम {{column}} में “{{text}}” लिखा है। यहाँ गाय, भैंस या मिक्स चाहिए।',
  },
  title: 'रेट चार्ट',
  subtitle: 'हर फैट के लिए डेयरी का भाव',
  fromDate: '{{date}} से',
  startDate: 'कब से लागू',
  rateLabel: 'भाव (₹ प्रति लीटर)',
  editHint: 'भाव ₹ प्रति लीटर में हैं। बदलने के लिए भाव दबाएँ।',
  blankHint: 'खाली छोड़ने पर हर एंट्री में भाव पूछा जाएगा।',
  blankCell: 'भाव नहीं है',
  saved: 'रेट चार्ट सेव हो गया',
  deleted: 'रेट चार्ट मिटा दिया',
  milkTypes: { mixed: 'अन्य दूध', cow: 'गाय का दूध', buffalo: 'भैंस का दूध' },
  axes: { fat: 'सिर्फ़ फैट', fatSnf: 'फैट + SNF', fatClr: 'फैट + CLR' },
  statuses: { upcoming: 'आने वाला', current: 'चालू', superseded: 'पुराना' },
  pager: {
    label: '{{label}} · पन्ना {{page}}/{{pageCount}}',
    previous: 'पिछले कॉलम',
    next: 'अगले कॉलम',
  },
  empty: {
    title: 'अभी कोई रेट चार्ट नहीं है',
    message: 'अपनी डेयरी की Excel या CSV फ़ाइल से चार्ट जोड़ें, या बेस भाव से बनाएँ।',
  },
  import: { action: 'फ़ाइल से जोड़ें', failed: 'फ़ाइल से चार्ट नहीं जुड़ा' },
  irregular: {
    title_one: '{{count}} भाव अचानक घटा या बढ़ा',
    title_other: '{{count}} भाव अचानक घटे या बढ़े',
    subtitle: 'जैसे लिखे हैं वैसे लगेंगे। देखने के लिए दबाएँ।',
    label: 'अटपटा भाव',
  },
  preview: {
    title: 'चार्ट जाँच लें',
    otherMilkHint: 'जिस दूध का अपना चार्ट नहीं है, उस पर यह लगेगा।',
    severalCharts: 'फ़ाइल में हर दूध का अलग चार्ट है। सभी सेव होंगे।',
    enablesMilkTypes:
      'फ़ाइल में हर दूध का अलग चार्ट है। सेव करने पर गाय और भैंस का दूध चालू होगा; फिर हर किसान का दूध चुनें।',
  },
  replace: { title: '{{date}} वाला चार्ट बदल दें?', confirm: 'बदल दें' },
  delete: {
    title: 'यह चार्ट मिटाएँ?',
    message: 'पुरानी एंट्री का भाव नहीं बदलेगा। इससे पहले का चार्ट हो तो नई एंट्री में वही लगेगा।',
  },
  buyingMode: {
    title: 'दूध रेट चार्ट से खरीदें?',
    message: 'नई खरीद का भाव चार्ट से लगेगा। जिस किसान का अपना तरीका तय है, उसका वही रहेगा।',
    confirm: 'रेट चार्ट से खरीदें',
    cancel: 'अभी नहीं',
    current: 'अभी खरीद का तरीका: {{mode}}',
  },
  revision: {
    title: 'सभी भाव बढ़ाएँ या घटाएँ',
    raise: 'बढ़ाएँ',
    lower: 'घटाएँ',
    amount: 'कितना (₹ प्रति लीटर)',
    result: 'भाव {{range}} होंगे',
  },
  generator: {
    title: 'चार्ट बनाएँ',
    subtitle: 'बेस भाव और घट-बढ़ से',
    axes: 'भाव किससे तय होगा',
    baseRate: 'बेस भाव (₹ प्रति लीटर)',
    baseReading: 'बेस भाव कितने {{reading}} पर',
    increments: {
      fat: 'हर 0.1 फैट पर घट-बढ़ (₹)',
      snf: 'हर 0.1 SNF पर घट-बढ़ (₹)',
      clr: 'हर 1 CLR पर घट-बढ़ (₹)',
    },
    minimum: '{{reading}} कहाँ से',
    maximum: '{{reading}} कहाँ तक',
    reversedRange: 'पहली रीडिंग से कम न लिखें',
    preview: 'चार्ट देखें',
  },
};
