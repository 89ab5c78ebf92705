import type { Translation } from '..';

export const payout: Translation['payout'] = {};
