export function createFakeKeepAwake() {
  let isActive = false;
  return {
    isActive: () => isActive,
    async activate() {
      isActive = true;
    },
    async deactivate() {
      isActive = false;
    },
  };
}
