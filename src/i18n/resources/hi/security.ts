import type { Translation } from '..';

export const security: Translation['security'] = {};
