import type { Translation } from '..';

export const queue: Translation['queue'] = {
  title: 'రైతుల క్యూ',
  farmers: 'రైతులు',
  number: 'నంబర్',
  typeNumber: 'రైతు నంబర్ రాయండి',
  unknownNumber: 'ఈ నంబర్‌తో రైతు లేరు',
  findFarmer: 'రైతును వెతకండి',
  alreadyRecorded: 'ఇప్పటికే {{litres}}',
  usually: 'మామూలుగా {{value}}',
  saved: '{{name}} ఖాతాలో సేవ్ అయింది',
  pending: 'ఇంకా రానివారు',
  allRecorded: 'రైతులందరూ వచ్చారు.',
  latestEntries: 'తాజా ఎంట్రీలు',
  empty: {
    title: 'ఇంకా రైతులు లేరు',
    message: 'ఒక్కొక్కరినీ “రైతు” రకంలో చేర్చండి. తర్వాత వారి నంబర్‌తో ఇక్కడ పాలు తీసుకోండి.',
    action: 'రైతును చేర్చండి',
  },
};
