import type { Translation } from '..';

export const entries: Translation['entries'] = {};
