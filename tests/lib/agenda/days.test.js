import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { layOutSegments } from "../../../lib/agenda/columnLayout.js";
import { selectDays } from "../../../lib/agenda/days.js";
import { getHeatLevel } from "../../../lib/agenda/heatmap.js";
import { selectUpcomingOccurrences } from "../../../lib/agenda/selectors.js";
import { saveContact } from "../../../lib/contacts/commands.js";
import { runTransaction } from "../../../lib/store/transaction.js";
import { createTestAccount } from "../../support/accounts.js";
import { createTestEvent, formatParisTime } from "../../support/agenda.js";
import { assertProperty } from "../../support/properties.js";

async function createAgenda(...events) {
  const context = await createTestAccount();
  for (const fields of events) await createTestEvent(context, fields);
  return context;
}

function listDays({ store }, firstDate = "2027-01-12") {
  return selectDays(store.getState(), firstDate, 3, "2027-01-08");
}

function listBookedMinutes(context, firstDate) {
  return listDays(context, firstDate).map(({ bookedMinutes }) => bookedMinutes);
}

function listEventCounts(context) {
  return listDays(context).map(({ occurrences }) => occurrences.length);
}

test("exactly 2 and 4 hours start their level, and exactly 6 is in 4 to 6", () => {
  assert.deepEqual(
    [0, 1, 119, 120, 239, 240, 360, 361].map(getHeatLevel),
    [0, 1, 1, 2, 2, 3, 3, 4],
  );
});

test("overlapping events count once", async () => {
  const context = await createAgenda(
    { start: "2027-01-12 09:00", endTime: "12:00" },
    { start: "2027-01-12 09:30" },
    { start: "2027-01-12 11:30" },
  );
  assert.deepEqual(listBookedMinutes(context), [210, 0, 0]);
});

test("an event across midnight and the end of a month is split", async () => {
  const context = await createAgenda({
    start: "2027-01-31 22:00",
    endDate: "2027-02-01",
    endTime: "03:00",
  });
  assert.deepEqual(listBookedMinutes(context, "2027-01-31"), [120, 180, 0]);
});

test("the night of a clock change counts elapsed hours", async () => {
  const context = await createAgenda({ start: "2027-03-28 01:00", endTime: "04:00" });
  assert.deepEqual(listBookedMinutes(context, "2027-03-28"), [120, 0, 0]);
});

test("an all-day event shows on each of its days and counts no hours", async () => {
  const context = await createAgenda({ isAllDay: true, endDate: "2027-01-13" });
  assert.deepEqual(listEventCounts(context), [1, 1, 0]);
  assert.deepEqual(listBookedMinutes(context), [0, 0, 0]);
});

test("an all-day event created in another time zone keeps its date", async () => {
  const context = await createAgenda({ isAllDay: true, timeZone: "America/Martinique" });
  assert.deepEqual(listEventCounts(context), [1, 0, 0]);
});

test("an event that ends at midnight is absent from the next day", async () => {
  assert.deepEqual(listEventCounts(await createAgenda({ start: "2027-01-12 23:00" })), [1, 0, 0]);
});

test("unfinished deadlines and follow-ups show on their day", async () => {
  const context = await createAgenda();
  const { id: contactId } = await saveContact(context, { name: "Hélène" });
  await runTransaction(context, ({ save }) => {
    save("followUps", { id: "open", contactId, dueDate: "2027-01-12", done: false });
    save("followUps", { id: "done", contactId, dueDate: "2027-01-12", done: true });
    save("missions", {
      id: "atlas",
      contactId,
      title: "Atlas",
      status: "active",
      deadline: "2027-01-14",
    });
    save("deliverables", { id: "map", missionId: "atlas", title: "Map", dueDate: "2027-01-13" });
  });

  const titles = listDays(context).map(({ deadlines }) => deadlines.map(({ title }) => title));

  assert.deepEqual(titles, [["Hélène"], ["Map"], ["Atlas"]]);
});

test("the next five appointments include recurring ones and skip those that have ended", async () => {
  const { store, services } = await createAgenda(
    { start: "2027-01-08 08:00" },
    { start: "2027-03-01 14:00" },
    { start: "2020-01-15 09:00", repeat: { frequency: "monthly" } },
  );

  const occurrences = selectUpcomingOccurrences(
    store.getState(),
    services.clock.getNow().getTime(),
  );

  assert.deepEqual(
    occurrences.map(({ start }) => formatParisTime(start).slice(0, 10)),
    ["2027-01-15", "2027-02-15", "2027-03-01", "2027-03-15", "2027-04-15"],
  );
});

test("only overlapping events share the width of a day", () => {
  const segments = [
    [540, 660],
    [600, 720],
    [720, 780],
  ].map(([startMinute, endMinute]) => ({ startMinute, endMinute }));
  const columns = layOutSegments(segments).map(
    (block) => `${block.columnIndex}/${block.columnCount}`,
  );
  assert.deepEqual(columns, ["0/2", "1/2", "0/1"]);
});

test("no block covers another", () => {
  const segment = fastCheck
    .tuple(fastCheck.nat(1439), fastCheck.integer({ min: 1, max: 300 }))
    .map(([startMinute, minutes]) => ({
      startMinute,
      endMinute: Math.min(1440, startMinute + minutes),
    }));

  assertProperty(
    fastCheck.property(fastCheck.array(segment), (segments) => {
      const blocks = layOutSegments(segments);
      assert.equal(blocks.length, segments.length);
      blocks.forEach((block, index) => {
        for (const other of blocks
          .slice(index + 1)
          .filter(({ topMinute }) => topMinute < block.bottomMinute)) {
          assert.equal(other.columnCount, block.columnCount);
          assert.notEqual(other.columnIndex, block.columnIndex);
        }
      });
    }),
  );
});
