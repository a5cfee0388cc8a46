// SKELETON
export const imagePicker = {};
