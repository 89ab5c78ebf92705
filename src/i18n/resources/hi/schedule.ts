import type { Translation } from '..';

export const schedule: Translation['schedule'] = {};
