export function dismissSyncNotice({ store }, noticeId) {
  return store.commit((batch) => batch.delete("syncNotices", noticeId));
}

/** Synchronizes at the user's request, failed ops included. Rejects when the cycle fails. */
export async function synchronizeNow({ sync }) {
  sync.resetBackoff();
  const { error } = await sync.synchronize();
  if (error) throw error;
}
