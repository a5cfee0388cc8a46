// SKELETON
export function createSetCalendarFeedTokenHandler(_dependencies) {
  return () => null;
}
