export const scheduleKinds = [];
