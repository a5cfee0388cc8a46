import { chunkItems, sortAscending } from "../collections.js";
import { PULLED_TABLES } from "../store/tables.js";

// Either of these lets its holder read the user's calendar.
const SECRET_FIELDS = { business: ["calendarImportUrl"], calendarFeed: ["token"] };

const ROWS_PER_CHUNK = 50;

function serializeRow(table, row) {
  if (!SECRET_FIELDS[table]) return JSON.stringify(row);
  const entries = Object.entries(row).filter(([field]) => !SECRET_FIELDS[table].includes(field));
  return JSON.stringify(Object.fromEntries(entries));
}

/** Yields the parts of a JSON array with one row per line, oldest first. */
function* serializeTable(state, table) {
  const rows = sortAscending(state[table].rows, (row) => row.createdAt ?? row.updatedAt);
  let separator = "\n";
  yield "[";
  for (const chunk of chunkItems(rows, ROWS_PER_CHUNK)) {
    yield separator + chunk.map((row) => serializeRow(table, row)).join(",\n");
    separator = ",\n";
  }
  yield "\n]\n";
}

/** Returns `{ path, textChunks }` for each synced table. Tombstones hold none of the user's data. */
export function listTableFiles(state) {
  return PULLED_TABLES.filter((table) => table !== "tombstones").map((table) => ({
    path: `donnees/${table}.json`,
    textChunks: serializeTable(state, table),
  }));
}
