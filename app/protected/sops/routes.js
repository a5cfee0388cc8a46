// SKELETON
export const SOP_SCREENS = {};
