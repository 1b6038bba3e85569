export const moderationRefusals = {};
