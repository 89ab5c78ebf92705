import type { Translation } from '..';

export const rateCharts: Translation['rateCharts'] = {};
