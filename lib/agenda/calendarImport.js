import { dequal } from "dequal";
import { object } from "yup";

import { getInstant, MINUTE_MS } from "../../functions/domain/wallClock.js";
import { updateBusiness } from "../business/commands.js";
import { selectBusiness, selectTimeZone, selectToday } from "../business/selectors.js";
import { chunkItems, sortAscending } from "../collections.js";
import { defineText, REQUIRED } from "../forms/fields.js";
import { saveDeviceValue, selectDeviceValue } from "../store/deviceState.js";
import { getShardIndex } from "../store/table.js";
import { runTransaction } from "../store/transaction.js";
import { hashText } from "./hashText.js";
import { runImportSteps } from "./importSteps.js";
import { addCalendarMonths } from "./periods.js";

const STATUS_KEY = "calendarImport";
const MIN_FETCH_INTERVAL_MS = 15 * MINUTE_MS;
// Finding that a calendar is over a limit costs megabytes of download or seconds of work.
const OVER_LIMIT_INTERVAL_MS = 6 * 60 * MINUTE_MS;
const OVER_LIMIT_CODES = ["calendarTooLarge", "calendarTooManyOccurrences", "calendarTooComplex"];
const PAST_MONTHS = 3;
const FUTURE_MONTHS = 12;
const MAX_URL_LENGTH = 2000;
// With the longest fields, this many rows and their SyncOps stay within the size of one commit.
const ROWS_PER_COMMIT = 150;

export const calendarUrlSchema = object({
  url: defineText(MAX_URL_LENGTH)
    .transform((text) => text.replace(/^(webcals?|https):\/\//i, "https://"))
    .transform((text) => (/^[\w-]+(\.[\w-]+)+\//.test(text) ? `https://${text}` : text))
    .required(REQUIRED)
    .matches(/^https:\/\/[^\s/?#]+\S*$/, {
      message: { code: "invalidCalendarUrl" },
      excludeEmptyString: true,
    }),
});

export function selectImportUrl(state) {
  return selectBusiness(state)?.calendarImportUrl ?? null;
}

/** Returns this phone's `{ attemptedAt, importedAt, eventCount, error }` for the current URL. */
export function selectImportStatus(state) {
  const status = selectDeviceValue(state, STATUS_KEY);
  return status?.url === selectImportUrl(state) ? status : {};
}

function saveStatus(context, url, fields) {
  const status = selectImportStatus(context.store.getState());
  return saveDeviceValue(context, STATUS_KEY, { ...status, ...fields, url });
}

async function fetchOccurrences({ services, store }, url) {
  const text = await services.calendarFetcher.fetchText(url);
  const { parseCalendarInSteps } = await import("./parseCalendar.js");
  const timeZone = selectTimeZone(store.getState());
  const today = selectToday(store.getState(), services.clock.getNow());
  const steps = parseCalendarInSteps(text, {
    rangeStart: getInstant({ date: addCalendarMonths(today, -PAST_MONTHS) }, timeZone),
    rangeEnd: getInstant({ date: addCalendarMonths(today, FUTURE_MONTHS) }, timeZone),
    timeZone,
  });
  return runImportSteps(steps, services.clock);
}

/** Compares one of `occurrences` with the table `events` in each step. */
function* diffOccurrences(events, occurrences) {
  const rowIds = new Set();
  const changedRows = [];
  for (const occurrence of occurrences) {
    // Every phone derives the same id, so two phones never create the same event twice.
    const id = `import-${hashText(occurrence.externalId)}`;
    const storedRow = events.get(id);
    if (!dequal({ ...storedRow, ...occurrence }, storedRow))
      changedRows.push({ ...occurrence, id });
    rowIds.add(id);
    yield;
  }
  const staleRows = events.rows.filter(({ id, externalId }) => externalId && !rowIds.has(id));
  return { changedRows, staleRows };
}

/** Makes the imported events equal to `occurrences`, for as long as `url` is the chosen URL. */
async function replaceImportedEvents(context, url, occurrences) {
  const steps = diffOccurrences(context.store.getState().events, occurrences);
  const { changedRows, staleRows } = await runImportSteps(steps, context.services.clock);

  async function commitInChunks(rows, writeRow) {
    // Sorting by shard makes each commit rewrite a few shards instead of all of them.
    const sortedRows = sortAscending(rows, ({ id }) => getShardIndex(id));
    for (const chunk of chunkItems(sortedRows, ROWS_PER_COMMIT)) {
      await runTransaction(context, (transaction) => {
        if (selectImportUrl(transaction.state) !== url) return;
        chunk.forEach((row) => writeRow(transaction, row));
      });
    }
  }
  await commitInChunks(changedRows, (transaction, row) => transaction.save("events", row));
  await commitInChunks(staleRows, (transaction, { id }) => transaction.remove("events", id));
}

async function storeOccurrences(context, url, occurrences) {
  const now = context.services.clock.getNow().toISOString();
  await replaceImportedEvents(context, url, occurrences);
  await saveStatus(context, url, {
    importedUrl: url,
    importedAt: now,
    eventCount: occurrences.length,
    error: null,
  });
}

/** Imports the calendar at `url`. If it cannot be read, the previous URL and events stay. */
export async function connectCalendar(context, { url }) {
  const occurrences = await fetchOccurrences(context, url);
  const attemptedAt = context.services.clock.getNow().toISOString();
  await saveDeviceValue(context, STATUS_KEY, { url, attemptedAt });
  await updateBusiness(context, { calendarImportUrl: url });
  await storeOccurrences(context, url, occurrences);
}

export async function disconnectCalendar(context) {
  await updateBusiness(context, { calendarImportUrl: null });
  await storeOccurrences(context, null, []);
}

/** Imports the calendar again once its interval has passed. A failure is stored in the status. */
export async function refreshCalendar(context) {
  const { services, store } = context;
  const url = selectImportUrl(store.getState());
  if (!url) {
    // Another phone disconnected the calendar, possibly before it had the events imported here.
    const hasImported = Boolean(selectDeviceValue(store.getState(), STATUS_KEY)?.importedUrl);
    if (hasImported) await storeOccurrences(context, null, []);
    return;
  }

  const now = services.clock.getNow();
  const { attemptedAt, error: lastError } = selectImportStatus(store.getState());
  const isOverLimit = OVER_LIMIT_CODES.includes(lastError?.code);
  const intervalMs = isOverLimit ? OVER_LIMIT_INTERVAL_MS : MIN_FETCH_INTERVAL_MS;
  const isRecent = attemptedAt && Math.abs(now - new Date(attemptedAt)) < intervalMs;
  if (isRecent || !(await services.network.isOnline())) return;

  await saveStatus(context, url, { attemptedAt: now.toISOString() });
  try {
    await storeOccurrences(context, url, await fetchOccurrences(context, url));
  } catch (error) {
    await saveStatus(context, url, { error: { code: error.code, values: error.values } });
  }
}
