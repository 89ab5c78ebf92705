import type { Translation } from '..';

export const account: Translation['account'] = {};
