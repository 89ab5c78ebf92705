import type { Translation } from '..';

export const history: Translation['history'] = {};
