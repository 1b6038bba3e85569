export const chatRefusals = {};
