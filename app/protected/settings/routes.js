// SKELETON
export const SETTINGS_SCREENS = {};
