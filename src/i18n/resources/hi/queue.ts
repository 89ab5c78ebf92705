import type { Translation } from '..';

export const queue: Translation['queue'] = {};
