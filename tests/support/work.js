import { sortAscending } from "../../lib/collections.js";
import { saveMission } from "../../lib/missions/commands.js";
import { invoiceTime } from "../../lib/missions/invoiceTime.js";
import { saveTimeEntry } from "../../lib/timeEntries/commands.js";
import { createTestAccount, listRows } from "./accounts.js";
import { createClient, getToday } from "./billing.js";

/** Creates a mission at 60.00 an hour, with a new client unless `fields` has its own. */
export async function createMission(context, fields = {}) {
  const contactId = fields.contactId ?? (await createClient(context)).id;
  return saveMission(context, {
    title: "Atlas des sentiers",
    contactId,
    billingUnit: "hour",
    rateCents: 6000,
    ...fields,
  });
}

export function logTime(context, minutes, fields) {
  return saveTimeEntry(context, { minutes, date: getToday(context), ...fields });
}

/** Creates an account with one mission and one entry of `minutes` on it. */
export async function createTimedMission(minutes, missionFields, accountOptions) {
  const context = await createTestAccount(accountOptions);
  const mission = await createMission(context, missionFields);
  return { context, mission, entry: await logTime(context, minutes, { missionId: mission.id }) };
}

export function invoiceAllTime(context, mission, fields) {
  const period = { startDate: "2020-01-01", endDate: getToday(context) };
  return invoiceTime(context, { missionId: mission.id, ...period, ...fields });
}

/** Returns the `field` of every row of `table`, sorted. */
export function listValues(context, table, field) {
  return sortAscending(
    listRows(context, table).map((row) => row[field]),
    (value) => value,
  );
}
