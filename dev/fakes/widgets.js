// SKELETON
export function createFakeWidgets() {
  return { clear: async () => {} };
}
