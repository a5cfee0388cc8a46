// SKELETON
export function createFakeImagePicker() {
  return {};
}
