// SKELETON
export const mediaServices = {};
