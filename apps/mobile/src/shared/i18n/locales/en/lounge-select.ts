export const loungeSelect = {};
