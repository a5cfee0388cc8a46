// SKELETON
export function createFakeShortcuts() {
  return {};
}
