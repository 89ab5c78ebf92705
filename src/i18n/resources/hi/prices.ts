import type { Translation } from '..';

export const prices: Translation['prices'] = {};
