// SKELETON
export function createFakeNotifications() {
  return { clear: async () => {} };
}
