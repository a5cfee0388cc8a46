// SKELETON
export const AGENDA_SCREENS = {};
