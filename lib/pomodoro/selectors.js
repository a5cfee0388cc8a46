// SKELETON
export function selectTimerSummary(_state) {
  return null;
}
