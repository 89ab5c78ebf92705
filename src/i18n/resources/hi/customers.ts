import type { Translation } from '..';

export const customers: Translation['customers'] = {};
