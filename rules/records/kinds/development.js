export const developmentKinds = [];
