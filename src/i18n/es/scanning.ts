export const scanning = {};
