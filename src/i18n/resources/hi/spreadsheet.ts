import type { Translation } from '..';

export const spreadsheet: Translation['spreadsheet'] = {};
