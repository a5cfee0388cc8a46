import { COLORS } from "../design/tokens.js";
import { buildLink } from "../links/links.js";

function pickColors({ surface, text, muted, accent, danger }) {
  return { surface, text, muted, accent, danger };
}

/** iOS evaluates its layouts outside the app, so they receive their colours as props. */
export const SURFACE_COLORS = { light: pickColors(COLORS.light), dark: pickColors(COLORS.dark) };

/**
 * Returns the timeline entry that "My Day" shows from `startMs`. Its props must hold no null or
 * undefined: iOS stores them in UserDefaults, which accepts only property-list values.
 */
export function buildEntry(startMs, { heading, url, sections = [], message = "" }) {
  return { startMs, props: { heading, url, sections, message, colors: SURFACE_COLORS } };
}

/** Returns the entry without account data, for a signed-out phone and for a timeline's end. */
export function buildOpenAppEntry(t, startMs) {
  return buildEntry(startMs, {
    heading: "Alidade",
    url: buildLink("Cockpit"),
    message: t("surfaces.myDay.openApp"),
  });
}

export function findCurrentEntry(timeline, nowMs) {
  return timeline.findLast(({ startMs }) => startMs <= nowMs) ?? timeline[0];
}
