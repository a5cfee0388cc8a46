// SKELETON
export function selectUpcomingDeadlines(_state, _today) {
  return [];
}
