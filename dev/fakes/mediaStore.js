// SKELETON
export function createFakeMediaStore(_services) {
  return {};
}
