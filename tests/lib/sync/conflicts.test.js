import assert from "node:assert/strict";
import { test } from "node:test";

import { openAccount } from "../../../lib/account/openAccount.js";
import { deleteDraft, saveDraft } from "../../../lib/documents/drafts.js";
import { issueDocument } from "../../../lib/documents/issue.js";
import { runTransaction } from "../../../lib/store/transaction.js";
import { synchronizeNow } from "../../../lib/sync/commands.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
} from "../../support/accounts.js";
import { createDraft } from "../../support/billing.js";
import { createFakeClock } from "../../support/fakes/clock.js";
import { getTaskTitles, injectFault, putTask, removeTask } from "../../support/sync.js";
import { createTestServices } from "../../support/testServices.js";

const listValues = (context, table, field) => listRows(context, table).map((row) => row[field]);

/** Both phones hold the task "a" and a draft invoice. `secondNow` sets the second one's clock. */
async function createPhones(secondNow) {
  const first = await createTestAccount();
  await putTask(first, "a", "Original");
  const draft = await createDraft(first, "invoice");
  await synchronizeNow(first);
  return {
    first,
    second: await openSecondPhone(first, { clock: createFakeClock(secondNow) }),
    draft,
  };
}

async function issueWithoutAnswer(context, draft, { isReplyLost }) {
  const fault = { code: "timeout", isReplyLost };
  const removeFault = injectFault(context.services.callables, "call", fault);
  await assert.rejects(issueDocument(context, draft), { code: "issueOutcomeUnknown" });
  removeFault();
}

test("an edit beats the version it was made on, even with a clock years behind", async () => {
  const { first, second } = await createPhones("2020-01-01T00:00:00.000Z");

  await putTask(second, "a", "Edited");
  await synchronizeAll(second, first);

  assert.deepEqual(getTaskTitles(first), { a: "Edited" });
});

test("on a tie both phones keep the server's copy", async () => {
  const { first, second } = await createPhones();

  await putTask(first, "a", "First");
  await putTask(second, "a", "Second");
  await synchronizeAll(first, second);

  assert.deepEqual([first, second].map(getTaskTitles), [{ a: "First" }, { a: "First" }]);
});

test("an older edit does not revive a deleted row", async () => {
  const { first, second } = await createPhones("2027-01-08T10:00:00.000Z");

  await putTask(first, "a", "Older");
  await removeTask(second, "a");
  await synchronizeAll(second, first);

  assert.deepEqual([first, second].map(getTaskTitles), [{}, {}]);
});

test("an issued document beats a newer delete, with a notice", async () => {
  const { first, second, draft } = await createPhones("2027-01-09T00:00:00.000Z");

  await issueDocument(first, draft);
  await deleteDraft(second, draft.id);
  await synchronizeNow(second);

  assert.deepEqual(listValues(second, "documents", "number"), ["F-2027-0001"]);
  assert.deepEqual(listValues(second, "syncNotices", "values"), [{ number: "F-2027-0001" }]);
});

for (const isReplyLost of [true, false]) {
  test(`sync finishes an issue whose ${isReplyLost ? "reply" : "request"} was lost`, async () => {
    const { first, draft } = await createPhones();
    await issueWithoutAnswer(first, draft, { isReplyLost });

    await synchronizeNow(first);

    assert.deepEqual(listValues(first, "documents", "number"), ["F-2027-0001"]);
    assert.deepEqual([...listRows(first, "pendingIssues"), ...listRows(first, "syncNotices")], []);
  });
}

test("a refusal of a repeated issue names its draft", async () => {
  const { first, second, draft } = await createPhones();
  await issueWithoutAnswer(first, draft, { isReplyLost: false });
  await saveDraft(second, { id: draft.id, notes: "Changed" });

  await synchronizeAll(second, first);

  assert.deepEqual(listValues(first, "syncNotices", "code"), ["staleDraft"]);
  assert.deepEqual(listValues(first, "syncNotices", "refusedDraft"), [
    { table: "documents", documentKind: "invoice", name: "Atelier Berthaud", amountCents: 145000 },
  ]);
});

test("the first Business Setup to reach the server wins over a later one", async () => {
  const first = await createTestAccount();
  const clock = createFakeClock("2027-01-09T00:00:00.000Z");
  const services = createTestServices({ backend: first.services.backend, clock });
  const second = await openAccount(services, await services.auth.signIn(first.credentials));
  const [business] = listRows(first, "business");

  await runTransaction(second, ({ save, now }) =>
    save("business", { ...business, invoicePrefix: "X", createdAt: now }),
  );
  await second.sync.push();

  assert.deepEqual(listRows(second, "business"), [business]);
  assert.deepEqual(listValues(second, "syncNotices", "code"), ["setUpOnAnotherDevice"]);
});
