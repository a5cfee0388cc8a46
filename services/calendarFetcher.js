// SKELETON
export const calendarFetcher = {};
