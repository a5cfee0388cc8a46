// SKELETON
export function createFakeCalendarFetcher() {
  return {};
}
