// SKELETON
export const biometrics = {};
