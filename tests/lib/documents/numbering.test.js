import assert from "node:assert/strict";
import { test } from "node:test";

import { deleteDraft, saveDraft } from "../../../lib/documents/drafts.js";
import { issueDocument } from "../../../lib/documents/issue.js";
import { ServiceError } from "../../../lib/errors.js";
import { synchronizeNow } from "../../../lib/sync/commands.js";
import { createTestAccount, openSecondPhone } from "../../support/accounts.js";
import {
  createDraft,
  createSentInvoice,
  createSentQuote,
  getSummary,
} from "../../support/billing.js";
import { createFakeClock } from "../../support/fakes/clock.js";
import { createMemoryBackend } from "../../support/fakes/memoryBackend.js";

function createAccountAt(now, business) {
  return createTestAccount({
    backend: createMemoryBackend({ clock: createFakeClock(now) }),
    business,
  });
}

async function issueWithLostReply(context, testContext) {
  const draft = await createDraft(context, "invoice");
  const { call } = context.services.callables;
  async function dropReply(...parameters) {
    await call(...parameters);
    throw new ServiceError("timeout");
  }
  testContext.mock.method(context.services.callables, "call", dropReply, { times: 1 });
  await assert.rejects(issueDocument(context, draft), { code: "issueOutcomeUnknown" });
  return draft;
}

test("continues the numbers of another tool on 2026-12-29", async () => {
  const context = await createAccountAt("2026-12-29T10:00:00Z", { lastInvoiceSequence: 41 });

  assert.equal((await createSentInvoice(context)).number, "F-2026-0042");
});

test("restarts at 0001 at midnight in Paris", async () => {
  const context = await createAccountAt("2026-12-29T10:00:00Z", { lastInvoiceSequence: 40 });
  await createSentInvoice(context);
  context.services.clock.setNow("2026-12-31T23:30:00Z");

  assert.equal((await createSentInvoice(context)).number, "F-2027-0001");
});

test("numbers quotes in their own series", async () => {
  const context = await createTestAccount();
  await createSentInvoice(context);

  assert.equal((await createSentQuote(context)).number, "D-2027-0001");
});

test("leaves no gap for a deleted draft", async () => {
  const context = await createTestAccount();
  const [first, second, third] = await Promise.all(
    [1, 2, 3].map(() => createDraft(context, "invoice")),
  );
  await deleteDraft(context, second.id);

  const numbers = [
    (await issueDocument(context, third)).number,
    (await issueDocument(context, first)).number,
  ];

  assert.deepEqual(numbers, ["F-2027-0001", "F-2027-0002"]);
});

test("keeps the number of a call whose reply was lost", async (testContext) => {
  const context = await createTestAccount({ business: { lastInvoiceSequence: 4 } });
  const draft = await issueWithLostReply(context, testContext);

  const numbers = [
    (await issueDocument(context, draft)).number,
    (await createSentInvoice(context)).number,
  ];

  assert.deepEqual(numbers, ["F-2027-0005", "F-2027-0006"]);
});

test("makes a draft read-only while its outcome is unknown", async (testContext) => {
  const context = await createTestAccount();
  const draft = await issueWithLostReply(context, testContext);

  await assert.rejects(saveDraft(context, { id: draft.id, notes: "Edit" }), {
    code: "documentReadOnly",
  });
});

test("keeps an editable draft when offline", async () => {
  const context = await createTestAccount();
  const draft = await createDraft(context, "quote");
  context.services.network.setOnline(false);

  await assert.rejects(issueDocument(context, draft), { code: "numberingNeedsConnection" });
  assert.equal((await saveDraft(context, { id: draft.id, notes: "Edit" })).notes, "Edit");
});

test("refuses to number a version that is not on screen", async () => {
  const context = await createTestAccount();
  const draft = await createDraft(context, "quote");
  await synchronizeNow(context);
  const secondPhone = await openSecondPhone(context);
  await saveDraft(secondPhone, { id: draft.id, notes: "Edit" });
  await synchronizeNow(secondPhone);

  await assert.rejects(issueDocument(context, draft), { code: "staleDraft" });
  assert.equal(getSummary(context, draft).status, "draft");
});
