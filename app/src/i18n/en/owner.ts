export const owner = {};
