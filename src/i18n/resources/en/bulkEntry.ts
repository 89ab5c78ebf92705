export const bulkEntry = {};
