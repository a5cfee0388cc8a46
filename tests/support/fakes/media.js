// SKELETON
export function createTestMediaServices(_services) {
  return {};
}
