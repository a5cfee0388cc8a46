import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { buildLink, resolveLink } from "../../../lib/links/links.js";
import { Table } from "../../../lib/store/table.js";
import { assertProperty } from "../../support/properties.js";

function createState(table, row) {
  return { [table]: new Table().applyChanges([{ id: row.id, row }]) };
}

for (const [routeName, params, url] of [
  ["Cockpit", {}, "alidade://cockpit"],
  ["Agenda", { date: "2027-01-08" }, "alidade://agenda?date=2027-01-08"],
  ["Tasks", {}, "alidade://tasks"],
  ["Tasks", { quickAdd: true }, "alidade://tasks/new"],
  ["Document", { type: "quote" }, "alidade://quotes/new"],
  ["Document", { documentId: "d1" }, "alidade://document?documentId=d1"],
  ["Pomodoro", {}, "alidade://pomodoro"],
  ["Declarations", {}, "alidade://declarations"],
]) {
  test(`builds and resolves ${url}`, () => {
    const target = resolveLink(createState("documents", { id: "d1" }), url);

    assert.equal(buildLink(routeName, params), url);
    assert.deepEqual([target.routeName, target.params], [routeName, params]);
  });
}

test("carries any row id unchanged", () => {
  assertProperty(
    fastCheck.property(
      fastCheck.string({ minLength: 1, unit: fastCheck.constantFrom(..."aé/?#&=%+ @\n🗺") }),
      (eventId) => {
        const params = { eventId, start: "2027-01-08T09:00:00.000Z" };
        const state = createState("events", { id: eventId });

        assert.deepEqual(resolveLink(state, buildLink("Event", params)).params, params);
      },
    ),
  );
});

test("ignores case, extra slashes and a fragment", () => {
  assert.deepEqual(resolveLink({}, "ALIDADE:///Tasks/New/#top").params, { quickAdd: true });
});

for (const url of ["alidade://", "alidade://unknown", "alidade://%", "https://example.com/tasks"]) {
  test(`opens the Cockpit for ${url}`, () => {
    assert.equal(resolveLink({}, url).routeName, "Cockpit");
  });
}

test("drops an impossible date and unknown parameters", () => {
  assert.deepEqual(resolveLink({}, "alidade://agenda?date=2027-02-30&view=%").params, {});
});

test("drops a start that is not an instant", () => {
  const target = resolveLink(
    createState("events", { id: "e1" }),
    "alidade://event?eventId=e1&start=x",
  );

  assert.deepEqual(target.params, { eventId: "e1" });
});

for (const query of ["", "?contactId=absent", "?contactId=deleted"]) {
  test(`reports a missing row for contact${query}`, () => {
    const state = createState("contacts", { id: "deleted", deletedAt: "2027-01-01T00:00:00.000Z" });

    const { routeName, isRowMissing } = resolveLink(state, `alidade://contact${query}`);

    assert.deepEqual([routeName, isRowMissing], ["Cockpit", true]);
  });
}

test("refuses to build a link to a route that has none", () => {
  assert.throws(() => buildLink("DeleteAccount"), /routeName "DeleteAccount"/);
});
