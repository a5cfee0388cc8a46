// A wall-clock time (`wallMs`) is a local date and time encoded as if it were UTC. Arithmetic on it
// is independent of clock changes and of the time zone of the device.

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

// Intl is slow on Hermes, so offsets are cached by interval. No zone changes twice in one interval.
const INTERVAL_MS = 14 * DAY_MS;
const intervalsByKey = new Map();
const formatsByTimeZone = new Map();

const FORMAT_OPTIONS = {
  hour12: false,
  year: "numeric",
  month: "numeric",
  day: "2-digit",
  hour: "2-digit",
  minute: "2-digit",
};

/** Calls Intl directly: date-fns-tz's `formatInTimeZone` would add all of date-fns to the bundle. */
function readOffsetMs(instantMs, timeZone) {
  if (!formatsByTimeZone.has(timeZone)) {
    formatsByTimeZone.set(
      timeZone,
      new Intl.DateTimeFormat("en-US", { ...FORMAT_OPTIONS, timeZone }),
    );
  }
  const text = formatsByTimeZone.get(timeZone).format(instantMs);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // With `hour12: false`, some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - instantMs;
}

/** Returns the offsets at both ends of an interval, and the instant at which they switch. */
function readInterval(intervalIndex, timeZone) {
  let lowMs = intervalIndex * INTERVAL_MS;
  let highMs = lowMs + INTERVAL_MS;
  const fromOffsetMs = readOffsetMs(lowMs, timeZone);
  const toOffsetMs = readOffsetMs(highMs, timeZone);
  while (fromOffsetMs !== toOffsetMs && highMs - lowMs > MINUTE_MS) {
    const middleMs = lowMs + Math.floor((highMs - lowMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffsetMs(middleMs, timeZone) === fromOffsetMs) lowMs = middleMs;
    else highMs = middleMs;
  }
  return { instantMs: highMs, fromOffsetMs, toOffsetMs };
}

function getInterval(instantMs, timeZone) {
  const intervalIndex = Math.floor(instantMs / INTERVAL_MS);
  const key = `${timeZone} ${intervalIndex}`;
  if (!intervalsByKey.has(key)) intervalsByKey.set(key, readInterval(intervalIndex, timeZone));
  return intervalsByKey.get(key);
}

export function getOffsetMs(instantMs, timeZone) {
  const interval = getInterval(instantMs, timeZone);
  return instantMs < interval.instantMs ? interval.fromOffsetMs : interval.toOffsetMs;
}

/** Returns the `{ instantMs, fromOffsetMs, toOffsetMs }` clock changes that follow `startMs`. */
export function listTransitions(timeZone, startMs, endMs) {
  const intervals = [];
  for (let instantMs = startMs; instantMs < endMs + INTERVAL_MS; instantMs += INTERVAL_MS) {
    intervals.push(getInterval(instantMs, timeZone));
  }
  return intervals.filter(
    ({ instantMs, fromOffsetMs, toOffsetMs }) => fromOffsetMs !== toOffsetMs && instantMs > startMs,
  );
}

export function toWallMs(instantMs, timeZone) {
  return instantMs + getOffsetMs(instantMs, timeZone);
}

/** As in RFC 5545, a repeated or skipped `wallMs` takes the offset before the clock change. */
export function toInstantMs(wallMs, timeZone) {
  const earlierOffsetMs = getOffsetMs(wallMs - DAY_MS, timeZone);
  const isValidOffset = (offsetMs) => getOffsetMs(wallMs - offsetMs, timeZone) === offsetMs;
  if (isValidOffset(earlierOffsetMs)) return wallMs - earlierOffsetMs;
  const laterOffsetMs = getOffsetMs(wallMs + DAY_MS, timeZone);
  return wallMs - (isValidOffset(laterOffsetMs) ? laterOffsetMs : earlierOffsetMs);
}

export function formatInstant(instantMs) {
  return new Date(instantMs).toISOString();
}

/** Returns the `wallMs` of a calendar date and an "HH:mm" time. */
export function parseWallClock(date, time = "00:00") {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Inverse of `parseWallClock`: returns `{ date, time }`. */
export function splitWallClock(wallMs) {
  const text = formatInstant(wallMs);
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Returns the `{ date, time }` that clocks of `timeZone` show at the ISO `instant`. */
export function getWallClock(instant, timeZone) {
  return splitWallClock(toWallMs(Date.parse(instant), timeZone));
}

/** Inverse of `getWallClock`. Without `time`, returns the start of the day. */
export function getInstant({ date, time }, timeZone) {
  return formatInstant(toInstantMs(parseWallClock(date, time), timeZone));
}

export function getMinuteOfDay(instantMs, timeZone) {
  return (toWallMs(instantMs, timeZone) % DAY_MS) / MINUTE_MS;
}
