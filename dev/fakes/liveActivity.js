// SKELETON
export function createFakeLiveActivity() {
  return { clear: async () => {} };
}
