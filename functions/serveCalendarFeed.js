import { timingSafeEqual } from "node:crypto";
import { posix } from "node:path";

import { getBusinessReference, getErasureMarkerReference, readRow } from "./accountRows.js";
import { getFeedTokenUid } from "./domain/calendarFeed.js";
import { buildFeedText } from "./domain/calendarFeedText.js";
import { DAY_MS, formatInstant } from "./domain/wallClock.js";
import { getFeedReference } from "./setCalendarFeedToken.js";

const HISTORY_MS = 92 * DAY_MS;
const ALLOWED_METHODS = ["GET", "HEAD"];

/** Returns the feed row of `uid` if `token` is its current token and the account exists. */
async function findFeed(firestore, uid, token) {
  const [marker, snapshot] = await firestore.getAll(
    getErasureMarkerReference(firestore, uid),
    getFeedReference(firestore, uid),
  );
  const feed = readRow(snapshot);
  if (marker.exists || feed?.token?.length !== token.length) return null;
  return timingSafeEqual(Buffer.from(feed.token), Buffer.from(token)) ? feed : null;
}

/** Returns every series, and the one-off events that end after `minEnd`. */
async function readEvents(firestore, uid, minEnd) {
  const events = getBusinessReference(firestore, uid).collection("events");
  const [series, recentEvents] = await Promise.all([
    events.where("rrule", ">", "").get(),
    events.where("end", ">", minEnd).get(),
  ]);
  return [
    ...series.docs.map(readRow),
    ...recentEvents.docs.map(readRow).filter(({ rrule }) => !rrule),
  ];
}

/** Returns the handler of `GET /{token}.ics`. */
export function createServeCalendarFeedHandler({ firestore, clock }) {
  return async (request, response) => {
    // A shared cache would keep serving a revoked address.
    response.set({ "Cache-Control": "private, no-cache", "X-Robots-Tag": "noindex" });
    if (!ALLOWED_METHODS.includes(request.method)) {
      response.set("Allow", ALLOWED_METHODS.join(", ")).sendStatus(405);
      return;
    }

    const token = posix.basename(request.path, ".ics");
    const uid = getFeedTokenUid(token);
    const feed = uid && (await findFeed(firestore, uid, token));
    if (!feed) {
      response.sendStatus(404);
      return;
    }

    const now = clock.getNow();
    const events = await readEvents(firestore, uid, formatInstant(now.getTime() - HISTORY_MS));
    response
      .set({ "Content-Type": "text/calendar; charset=utf-8", "Access-Control-Allow-Origin": "*" })
      .send(buildFeedText(events, { hasTitles: feed.hasTitles, now }));
  };
}
