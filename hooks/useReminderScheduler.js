// SKELETON
export function useReminderScheduler() {}
