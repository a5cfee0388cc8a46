import pLimit from "p-limit";

import { memoizeByObject } from "../collections.js";

const getQueue = memoizeByObject(() => pLimit(1));

/** Runs `task` once every earlier opening, closing or clean-up of this phone's stores has ended. */
export function queueLifecycleTask(services, task) {
  return getQueue(services.keyValueStorage)(task);
}
