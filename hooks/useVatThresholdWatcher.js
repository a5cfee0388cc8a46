// SKELETON
export function useVatThresholdWatcher() {}
