import assert from "node:assert/strict";

import fastCheck from "fast-check";

import { BusinessRuleError } from "../../functions/domain/errors.js";
import { closeAccount, openAccount } from "../../lib/account/openAccount.js";
import { sortAscending } from "../../lib/collections.js";
import { deleteDraft, saveDraft } from "../../lib/documents/drafts.js";
import { issueDocument } from "../../lib/documents/issue.js";
import { reverseEntry } from "../../lib/payments/commands.js";
import { selectUnsentCount } from "../../lib/sync/selectors.js";
import { selectLocalVersion } from "../../lib/sync/syncOps.js";
import { createTestAccount, listRows, openSecondPhone, synchronizeAll } from "./accounts.js";
import { createDraft, createSentInvoice, payInvoice } from "./billing.js";
import { createFakeClock } from "./fakes/clock.js";
import { injectFault, putTask, removeTask } from "./sync.js";

const COMPARED_TABLES = ["tasks", "documents", "payments", "ledgerEntries", "counters"];
const DAY_MS = 86_400_000;

const listSortedRows = (phone, table) => sortAscending(listRows(phone, table), ({ id }) => id);

/** Records the version of the task `id` that `phone` holds. A deleted task has no title. */
function recordTaskVersion({ phone, model }, id) {
  const state = phone.store.getState();
  const updatedAt = selectLocalVersion(state, "tasks", id);
  if (updatedAt) model.taskVersions.push({ id, updatedAt, title: state.tasks.get(id)?.title });
}

function recordEntry(model, { id, amountCents }) {
  model.amountsById[id] = amountCents;
}

/** Runs `action` while every reply to a write or to a callable is lost. */
async function loseReplies({ services: { remoteDatabase, callables } }, action) {
  const fault = { code: "timeout", isReplyLost: true };
  const removers = [
    injectFault(remoteDatabase, "writeRows", fault),
    injectFault(remoteDatabase, "deleteRow", fault),
    injectFault(callables, "call", fault),
  ];
  await action().finally(() => removers.forEach((removeFault) => removeFault()));
}

const ACTIONS = {
  async editTask(step) {
    await putTask(step.phone, step.taskId, `Title ${step.stepIndex}`);
    recordTaskVersion(step, step.taskId);
  },
  async deleteTask(step) {
    await removeTask(step.phone, step.taskId);
    recordTaskVersion(step, step.taskId);
  },
  async recordPayment({ phone, model, stepIndex }) {
    recordEntry(model, await payInvoice(phone, model.invoice, 100 + stepIndex));
  },
  async reversePayment({ phone, model }) {
    const [entryId] = Object.keys(model.amountsById);
    if (entryId) recordEntry(model, await reverseEntry(phone, { entryId, reason: "Erreur" }));
  },
  editDraft: ({ phone, draft, stepIndex }) =>
    draft && saveDraft(phone, { id: draft.id, notes: `Note ${stepIndex}` }),
  deleteDraft: ({ phone, draft }) => draft && deleteDraft(phone, draft.id),
  issueDraft: ({ phone, draft }) => draft && issueDocument(phone, draft),
  issueWithLostReply: ({ phone, draft }) =>
    draft && phone.sync.push().then(() => loseReplies(phone, () => issueDocument(phone, draft))),
  synchronize: ({ phone }) => phone.sync.synchronize(),
  synchronizeBoth: ({ phones }) => Promise.all(phones.map(({ sync }) => sync.synchronize())),
  synchronizeWithLostReplies: ({ phone }) => loseReplies(phone, phone.sync.push),
  editDuringSync: (step) => Promise.all([step.phone.sync.synchronize(), ACTIONS.editTask(step)]),
  setConnection: ({ phone, value }) => phone.services.network.setOnline(value % 2 === 0),
  setWrongClock({ phone: { services }, value }) {
    const offsetMs = [0, 1, -1, DAY_MS, -DAY_MS, 400 * DAY_MS][value];
    services.clock.setNow(
      new Date(services.backend.clock.getNow().getTime() + offsetMs).toISOString(),
    );
  },
  advanceTime({ phones, value }) {
    const clocks = [
      phones[0].services.backend.clock,
      ...phones.map(({ services }) => services.clock),
    ];
    clocks.forEach((clock) => clock.advance(value * 120_000));
  },
  async restartApp({ phone }) {
    await closeAccount(phone);
    Object.assign(phone, await openAccount(phone.services, phone.uid));
  },
};

export const historyArbitrary = fastCheck.array(
  fastCheck.record({
    action: fastCheck.constantFrom(...Object.keys(ACTIONS), "editTask", "recordPayment"),
    phoneIndex: fastCheck.nat(1),
    value: fastCheck.nat(5),
  }),
  { minLength: 20, maxLength: 50 },
);

async function runStep(phones, model, { action, phoneIndex, value }, stepIndex) {
  const phone = phones[phoneIndex];
  const document = phone.store.getState().documents.get(model.draftIds[value % 2]);
  const draft = document?.number ? undefined : document;
  const taskId = `task-${value % 2}`;
  try {
    await ACTIONS[action]({ phones, phone, model, value, stepIndex, draft, taskId });
  } catch (error) {
    if (!(error instanceof BusinessRuleError)) throw error;
  }
}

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
