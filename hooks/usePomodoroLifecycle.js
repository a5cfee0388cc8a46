// SKELETON
export function usePomodoroLifecycle() {}
