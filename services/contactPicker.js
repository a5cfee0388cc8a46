// SKELETON
export const contactPicker = {};
