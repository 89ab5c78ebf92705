import type { Translation } from '..';

export const bills: Translation['bills'] = {};
