export const payout = {};
