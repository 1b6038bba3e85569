export const tripRefusals = {};
