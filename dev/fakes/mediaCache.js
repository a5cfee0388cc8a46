// SKELETON
export function createFakeMediaCache() {
  return { clear: async () => {} };
}
