// SKELETON
export const mediaCache = {};
