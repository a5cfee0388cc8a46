// SKELETON
export const liveActivity = {};
