// SKELETON
export const ACCOUNT_SCREENS = {};
