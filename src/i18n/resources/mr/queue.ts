import type { Translation } from '..';

export const queue: Translation['queue'] = {
  title: 'दूध संकलन',
  farmers: 'उत्पादक',
  number: 'नंबर',
  typeNumber: 'उत्पादकाचा नंबर लिहा',
  unknownNumber: 'या नंबरचा उत्पादक नाही',
  findFarmer: 'उत्पादक शोधा',
  alreadyRecorded: 'आधीच {{litres}}',
  usually: 'नेहमी {{value}}',
  saved: '{{name}} यांची नोंद झाली',
  pending: 'अजून न आलेले',
  allRecorded: 'सर्व उत्पादक येऊन गेले.',
  latestEntries: 'ताज्या नोंदी',
  empty: {
    title: 'अजून उत्पादक नाहीत',
    message: 'दूध घालणाऱ्या प्रत्येकाला उत्पादक म्हणून जोडा. मग इथे त्यांच्या नंबरने दूध घ्या.',
    action: 'उत्पादक जोडा',
  },
};
