// SKELETON
export const TEMPLATE_SCREENS = {};
