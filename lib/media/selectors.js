// SKELETON
export function selectUploadCounts(_state) {
  return { pendingCount: 0, failedCount: 0 };
}

export function selectFailedUploads(_state) {
  return [];
}
