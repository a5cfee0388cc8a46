// SKELETON
export function createMediaStore(_services) {
  return {};
}
