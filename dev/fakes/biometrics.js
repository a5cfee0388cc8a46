// SKELETON
export function createFakeBiometrics() {
  return {};
}
