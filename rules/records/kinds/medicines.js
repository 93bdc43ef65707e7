export const medicineKinds = [];
