export const repeats = {};
