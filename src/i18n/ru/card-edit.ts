export const cardEdit = {};
