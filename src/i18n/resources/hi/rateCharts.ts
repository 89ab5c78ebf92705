import type { Translation } from '..';

export const rateCharts: Translation['rateCharts'] = {
  title: 'रेट चार्ट',
  subtitle: 'हर फैट के लिए डेयरी का भाव',
};
