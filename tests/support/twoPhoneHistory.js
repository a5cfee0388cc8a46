import assert from "node:assert/strict";

import { sortAscending } from "../../lib/collections.js";
import { selectUnsentCount } from "../../lib/sync/selectors.js";
import { createTestAccount, listRows, openSecondPhone, synchronizeAll } from "./accounts.js";
import { createDraft, createSentInvoice } from "./billing.js";
import { createFakeClock } from "./fakes/clock.js";
import { runStep } from "./twoPhoneActions.js";

const COMPARED_TABLES = ["tasks", "documents", "payments", "ledgerEntries", "counters"];

const listSortedRows = (phone, table) => sortAscending(listRows(phone, table), ({ id }) => id);

function assertConverged(phones) {
  for (const phone of phones) {
    assert.equal(selectUnsentCount(phone.store.getState()), 0);
    for (const table of COMPARED_TABLES) {
      assert.deepEqual(listSortedRows(phone, table), listSortedRows(phones[0], table));
    }
  }
}

function assertPaymentsKept(phone, { amountsById }) {
  for (const table of ["payments", "ledgerEntries"]) {
    const amounts = listRows(phone, table).map(({ id, amountCents }) => [id, amountCents]);
    assert.deepEqual(Object.fromEntries(amounts), amountsById);
  }
}

function assertLastWriteWon(phone, { taskVersions }) {
  for (const id of new Set(taskVersions.map((version) => version.id))) {
    const versions = taskVersions.filter((version) => version.id === id);
    const latestTitles = versions
      .filter(({ updatedAt }) => versions.every((other) => other.updatedAt <= updatedAt))
      .map(({ title }) => title);
    const title = phone.store.getState().tasks.get(id)?.title;
    assert.ok(latestTitles.includes(title), `${id} is ${title}, expected one of ${latestTitles}`);
  }
}

function assertNumbersConsecutive(phone) {
  const numbers = listRows(phone, "documents").flatMap(({ number }) => number ?? []);
  const sequences = numbers.sort().map((number) => Number(number.slice(-4)));
  assert.deepEqual(sequences, [1, 2, 3].slice(0, numbers.length));
}

/** Plays `history` on two phones of one account, then checks them and a new third phone. */
export async function checkHistory(backend, history) {
  const createClock = () => createFakeClock(backend.clock.getNow().toISOString());
  const firstPhone = await createTestAccount({ backend, clock: createClock() });
  const invoice = await createSentInvoice(firstPhone);
  const drafts = [
    await createDraft(firstPhone, "invoice"),
    await createDraft(firstPhone, "invoice"),
  ];
  await firstPhone.sync.push();
  const phones = [firstPhone, await openSecondPhone(firstPhone, { clock: createClock() })];
  const model = {
    invoice,
    draftIds: drafts.map(({ id }) => id),
    amountsById: {},
    taskVersions: [],
  };

  for (const [stepIndex, step] of history.entries()) await runStep(phones, model, step, stepIndex);
  phones.forEach(({ services }) => services.network.setOnline(true));
  await synchronizeAll(...phones);

  assertConverged([...phones, await openSecondPhone(firstPhone)]);
  assertPaymentsKept(firstPhone, model);
  assertLastWriteWon(firstPhone, model);
  assertNumbersConsecutive(firstPhone);
}
