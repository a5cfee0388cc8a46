/** `getTimeline` returns the published timeline, or null once it is cleared. */
export function createFakeWidgets() {
  let timeline = null;
  return {
    getTimeline: () => timeline,
    publish: async (nextTimeline) => void (timeline = nextTimeline),
    clear: async () => void (timeline = null),
  };
}
