// SKELETON
export const MISSION_SCREENS = {};
