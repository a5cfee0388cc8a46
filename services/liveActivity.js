import pLimit from "p-limit";

import { platformSurfaces } from "./surfaces/platformSurfaces.js";

const runInOrder = pLimit(1);

export const liveActivity = {
  /** Starts or updates the countdown. A finished `content` only updates a visible countdown. */
  show: (content) => runInOrder(platformSurfaces.showCountdown, content),
  clear: () => runInOrder(platformSurfaces.clearCountdown),
};
