export const pregnancyKinds = [];
