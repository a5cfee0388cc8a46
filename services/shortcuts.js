// SKELETON
export const shortcuts = {};
