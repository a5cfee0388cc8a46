export function createFakeShortcuts() {
  let items = [];
  return {
    getItems: () => items,
    publish: async (nextItems) => void (items = nextItems),
  };
}
