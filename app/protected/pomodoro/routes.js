// SKELETON
export const POMODORO_SCREENS = {};
