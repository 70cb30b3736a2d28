export const catalogImport = {};
