import ICAL from "ical.js";

import { assertRule, BusinessRuleError } from "../../functions/domain/errors.js";
import { assertCalendarSize } from "./importLimits.js";

// An attachment of 10 MB folds into fewer lines.
const MAX_COMPONENT_LINES = 150_000;
const EVENT_DELIMITER = /[\r\n](BEGIN|END):VEVENT[ \t]*(?=[\r\n])/gi;

/** Runs `read`, and turns an error of ical.js or rrule into the refusal `code`. */
export function readOrRefuse(read, code, getValues) {
  try {
    return read();
  } catch (cause) {
    if (cause instanceof BusinessRuleError) throw cause;
    throw Object.assign(new BusinessRuleError(code, getValues?.()), { cause });
  }
}

/** Website templates leave spaces at the ends of lines. They are significant only before a fold. */
function trimLineEnd(line, index, lines) {
  return /^[ \t]/.test(lines[index + 1] ?? "") ? line : line.trimEnd();
}

function parseRoots(text, expectedName) {
  const lines = text.split(/\r\n?|\n/, MAX_COMPONENT_LINES + 1);
  assertRule(lines.length <= MAX_COMPONENT_LINES, "calendarTooComplex");
  const trimmedText = lines.map(trimLineEnd).join("\n");
  const jCal = readOrRefuse(() => ICAL.parse(trimmedText), "calendarMalformed");
  const roots = typeof jCal[0] === "string" ? [jCal] : jCal;
  assertRule(
    roots.every(([name]) => name === expectedName),
    "calendarMalformed",
  );
  return roots.map((root) => new ICAL.Component(root));
}

/**
 * Returns the VEVENT components of `icsText` as `events`, and its VCALENDAR components without them
 * as `calendars`. `ICAL.parse` cannot pause, so it gets one VEVENT in each step of this generator.
 */
export function* parseComponents(icsText) {
  assertCalendarSize(icsText.length);
  const text = icsText.trim();
  assertRule(/^BEGIN:VCALENDAR/i.test(text), "notCalendar");

  const events = [];
  const calendarParts = [];
  let startIndex = 0;
  let isInEvent = false;
  for (const match of text.matchAll(EVENT_DELIMITER)) {
    assertRule(isInEvent === (match[1].toUpperCase() === "END"), "calendarMalformed");
    const endIndex = match.index + (isInEvent ? match[0].length : 0);
    const part = text.slice(startIndex, endIndex).trim();
    if (isInEvent) events.push(...parseRoots(part, "vevent"));
    else if (part) calendarParts.push(part);
    startIndex = endIndex;
    isInEvent = !isInEvent;
    yield;
  }
  assertRule(!isInEvent, "calendarMalformed");
  const calendarText = calendarParts.join("\n") + text.slice(startIndex);
  return { events, calendars: parseRoots(calendarText, "vcalendar") };
}
