import type { Translation } from '..';

export const routes: Translation['routes'] = {};
