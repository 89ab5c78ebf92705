import type { Translation } from '..';

export const bulkEntry: Translation['bulkEntry'] = {};
