import { FEED_ROW_ID } from "../../functions/domain/calendarFeed.js";

/** Returns `{ token, hasTitles }` while the feed is on, otherwise null. */
export function selectFeed(state) {
  const feed = state.calendarFeed.get(FEED_ROW_ID);
  return feed?.token ? feed : null;
}

export function getFeedUrl({ functionsUrl }, { token }) {
  return `${functionsUrl}/serveCalendarFeed/${token}.ics`;
}

/** Asks the server to apply one of `FEED_ACTIONS`, and stores the row that it returns. */
export async function changeFeed({ services, store }, action) {
  const feed = await services.callables.call("setCalendarFeedToken", { action });
  await store.commit((batch) => batch.put("calendarFeed", feed));
  return feed;
}
