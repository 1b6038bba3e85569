export const listingRefusals = {};
