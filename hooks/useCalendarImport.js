// SKELETON
export function useCalendarImport() {}
