/**
 * `selectImages(images)` sets the `{ bytes, width, height }` result of the next pick or recovery;
 * without it the user cancels. `requests` records the options of each pick.
 */
export function createFakeImagePicker() {
  const deniedSources = new Set();
  const selections = [];
  const requests = [];
  return {
    requests,
    selectImages: (images) => void selections.push(images),
    denyAccess: (source) => void deniedSources.add(source),
    requestAccess: async (source) => !deniedSources.has(source),
    recoverImages: async () => selections.shift() ?? [],
    async pick(options) {
      requests.push(options);
      return selections.shift() ?? [];
    },
  };
}
