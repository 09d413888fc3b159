export const lounges = {};
