import { buildFeedText } from "../../../functions/domain/calendarFeedText.js";
import { DEFAULT_TIME_ZONE, getCalendarDate } from "../../../functions/domain/dates.js";
import { generateBusiness } from "../../demo/generateBusiness.js";

export function buildSamples() {
  const now = new Date();
  const today = getCalendarDate(now, DEFAULT_TIME_ZONE);
  const { events } = generateBusiness({ uid: "sample", today, size: "demo" });
  return {
    "agenda-busy.ics": buildFeedText(events, { hasTitles: false, now }),
    "agenda-titles.ics": buildFeedText(events, { hasTitles: true, now }),
  };
}
