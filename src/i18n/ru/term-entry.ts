export const termEntry = {};
