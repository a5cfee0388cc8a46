import { getNextUpdatedAt } from "./dates.js";

/** The id of the only row of `calendarFeed`: `{ token, hasTitles }`. A null token means off. */
export const FEED_ROW_ID = "feed";
/** Ends the UID of every published event, so that the import recognizes an echo. */
export const FEED_UID_SUFFIX = "@alidade";
export const FEED_ACTIONS = ["enable", "renew", "revoke", "showTitles", "hideTitles"];

const TOKEN_PATTERN = /^([A-Za-z0-9-]{1,128})\.[0-9a-f]{48}$/;

/** A token starts with its uid, so the server finds it inside the account without an index. */
export function buildFeedToken(uid, secretHex) {
  return `${uid}.${secretHex}`;
}

/** Returns the uid of a well-formed `token`, or undefined. */
export function getFeedTokenUid(token) {
  return TOKEN_PATTERN.exec(token)?.[1];
}

/** Returns the feed row after `action`. `row` is null before the first one. */
export function applyFeedAction(row, action, { newToken, now }) {
  const changes = {
    enable: { token: row?.token ?? newToken },
    renew: { token: newToken },
    revoke: { token: null, hasTitles: false },
    showTitles: { hasTitles: Boolean(row?.token) },
    hideTitles: { hasTitles: false },
  }[action];
  const updatedAt = getNextUpdatedAt(now, row?.updatedAt);
  return { id: FEED_ROW_ID, token: null, hasTitles: false, ...row, ...changes, updatedAt };
}
