import type { Translation } from '..';

export const customerImport: Translation['customerImport'] = {};
