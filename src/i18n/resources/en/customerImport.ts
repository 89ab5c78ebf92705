export const customerImport = {};
