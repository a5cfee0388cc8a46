export const clock = {
  getNow: () => new Date(),
  /** Unaffected by changes to the phone's clock. Only differences are meaningful. */
  getMonotonicMs: () => performance.now(),
};
