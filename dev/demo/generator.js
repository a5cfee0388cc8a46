import { addCalendarDays } from "../../functions/domain/dates.js";

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/**
 * Returns the seeded random source and the row collector that each feature's generator uses.
 * The business spans `dayCount` days up to `today`; `jobCount`, its number of quotes, sets its size.
 */
export function createGenerator({ uid, today, dayCount, jobCount, seed }) {
  const rowsByTable = {};
  let state = (seed % (MODULUS - 1)) + 1;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  const getHexDigits = (length) =>
    Array.from({ length }, () => getInteger(0, 15).toString(16)).join("");
  const createId = () => [8, 4, 4, 4, 12].map(getHexDigits).join("-");
  const startDate = addCalendarDays(today, -dayCount);

  return {
    uid,
    today,
    startDate,
    dayCount,
    jobCount,
    rowsByTable,
    getFraction,
    getInteger,
    createId,
    pickItem: (items) => items[getInteger(0, items.length - 1)],

    /** Adds a row, with an `id` and an `updatedAt` unless `fields` has them, and returns it. */
    addRow(table, fields) {
      const row = {
        id: fields.id ?? createId(),
        updatedAt: `${startDate}T08:00:00.000Z`,
        ...fields,
      };
      (rowsByTable[table] ??= []).push(row);
      return row;
    },
  };
}
