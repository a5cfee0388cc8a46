// SKELETON
export function createFakeMailComposer() {
  return {};
}
