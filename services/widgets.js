// SKELETON
export const widgets = {};
