export const moneyRefusals = {};
