import type { Translation } from '..';

export const today: Translation['today'] = {};
