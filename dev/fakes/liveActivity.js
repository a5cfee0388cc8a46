/** `getContent` returns the countdown's content, or null when none is visible. */
export function createFakeLiveActivity() {
  let content = null;
  return {
    getContent: () => content,
    async show(nextContent) {
      if (content || nextContent.status !== "finished") content = nextContent;
    },
    clear: async () => void (content = null),
  };
}
