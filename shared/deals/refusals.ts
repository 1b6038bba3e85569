export const dealRefusals = {};
