import pLimit from "p-limit";

import { platformSurfaces } from "./surfaces/platformSurfaces.js";
import { buildSignedOutTimeline } from "./surfaces/signedOutTimeline.js";

const runInOrder = pLimit(1);

export const widgets = {
  /** Replaces the `[{ startMs, props }]` timeline of "My Day". */
  publish: (timeline) => runInOrder(platformSurfaces.publishTimeline, timeline),
  clear: () => widgets.publish(buildSignedOutTimeline()),
};
