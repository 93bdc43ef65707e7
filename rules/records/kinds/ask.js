export const askKinds = [];
