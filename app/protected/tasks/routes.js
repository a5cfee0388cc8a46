// SKELETON
export const TASK_SCREENS = {};
