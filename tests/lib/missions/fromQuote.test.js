import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { deleteMission, saveMission } from "../../../lib/missions/commands.js";
import { buildTitle, createMissionFromQuote } from "../../../lib/missions/fromQuote.js";
import { saveDeliverable, selectDeliverables } from "../../../lib/missions/plan.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
} from "../../support/accounts.js";
import { createAcceptedQuote, createSentQuote } from "../../support/billing.js";
import { runSelector } from "../../support/finance.js";
import { assertProperty } from "../../support/properties.js";
import { createMission, listValues } from "../../support/work.js";

async function createQuoteOnTwoPhones() {
  const context = await createTestAccount();
  const quote = await createAcceptedQuote(context);
  await synchronizeAll(context);
  return { context, quote, secondPhone: await openSecondPhone(context) };
}

test("an accepted quote gives a mission with its lines as deliverables, and its day rate", async () => {
  const context = await createTestAccount();

  const mission = await createMissionFromQuote(context, (await createAcceptedQuote(context)).id);

  const titles = runSelector(context, selectDeliverables, mission.id, null).map((row) => row.title);
  assert.deepEqual(titles, ["Relevé de terrain", "Rapport de synthèse"]);
  assert.deepEqual([mission.billingUnit, mission.rateCents], ["day", 40000]);
});

test("refuses a quote that is not accepted", async () => {
  const context = await createTestAccount();
  const quote = await createSentQuote(context);

  await assert.rejects(createMissionFromQuote(context, quote.id), { code: "quoteNotAccepted" });
});

test("a later conversion on another phone gives one mission and undoes no progress", async () => {
  const { context, quote, secondPhone } = await createQuoteOnTwoPhones();
  const mission = await createMissionFromQuote(context, quote.id);
  await saveMission(context, { id: mission.id, title: "Atlas" });
  await saveDeliverable(context, { id: listRows(context, "deliverables")[0].id, done: true });
  context.services.clock.advance(60_000);
  await createMissionFromQuote(secondPhone, quote.id);

  await synchronizeAll(context, secondPhone);

  for (const phone of [context, secondPhone]) {
    assert.deepEqual(listValues(phone, "missions", "title"), ["Atlas"]);
    assert.deepEqual(listValues(phone, "deliverables", "done"), [false, true]);
    assert.deepEqual(listRows(phone, "syncOps"), []);
  }
});

test("a deleted mission can be created again from its quote, on any phone", async () => {
  const { context, quote, secondPhone } = await createQuoteOnTwoPhones();
  const mission = await createMissionFromQuote(context, quote.id);
  await synchronizeAll(context);
  context.services.clock.advance(60_000);
  await deleteMission(context, mission.id);
  await synchronizeAll(context, secondPhone);

  await createMissionFromQuote(secondPhone, quote.id);
  await synchronizeAll(secondPhone, context);

  assert.deepEqual(listValues(context, "missions", "id"), [mission.id]);
  assert.equal(listRows(context, "deliverables").length, 2);
});

test("a quote cannot be linked to a second mission", async () => {
  const context = await createTestAccount();
  const { id: quoteId, contactId } = await createAcceptedQuote(context);
  const mission = await createMission(context, { contactId, quoteId });

  await assert.rejects(createMission(context, { contactId, quoteId }), {
    code: "quoteNotLinkable",
  });
  assert.equal((await createMissionFromQuote(context, quoteId)).id, mission.id);
});

test("a title is the first line of a description, cut at a word", () => {
  assert.equal(buildTitle("\nRelevé de terrain\r\n- 12 parcelles", 200), "Relevé de terrain");
  assert.equal(buildTitle("Relevé de terrain, puis rapport", 21), "Relevé de terrain…");
});

test("any description gives a well-formed title within the limit", () => {
  const descriptions = fastCheck.string({ unit: "grapheme", minLength: 100, maxLength: 400 });
  assertProperty(
    fastCheck.property(descriptions, (description) => {
      const title = buildTitle(`A${description}`, 200);
      return title.length > 0 && title.length <= 200 && title.isWellFormed();
    }),
  );
});
