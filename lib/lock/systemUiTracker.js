/** Counts the system screens that the app has opened, which the lock tells apart from leaving. */
export function createSystemUiTracker() {
  let openCount = 0;

  async function runTracked(method, parameters) {
    openCount += 1;
    try {
      return await method(...parameters);
    } finally {
      openCount -= 1;
    }
  }

  return {
    isOpen: () => openCount > 0,

    /** Returns `service` with each method counted as open until its promise settles. */
    trackService: (service) =>
      Object.fromEntries(
        Object.entries(service).map(([name, method]) => [
          name,
          (...parameters) => runTracked(method, parameters),
        ]),
      ),
  };
}
