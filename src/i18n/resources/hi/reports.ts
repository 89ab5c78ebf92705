import type { Translation } from '..';

export const reports: Translation['reports'] = {};
