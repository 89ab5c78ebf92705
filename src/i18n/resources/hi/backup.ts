import type { Translation } from '..';

export const backup: Translation['backup'] = {};
