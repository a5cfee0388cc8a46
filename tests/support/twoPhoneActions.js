import fastCheck from "fast-check";

import { BusinessRuleError } from "../../functions/domain/errors.js";
import { DAY_MS } from "../../functions/domain/wallClock.js";
import { closeAccount, openAccount } from "../../lib/account/openAccount.js";
import { deleteDraft, saveDraft } from "../../lib/documents/drafts.js";
import { issueDocument } from "../../lib/documents/issue.js";
import { reverseEntry } from "../../lib/payments/commands.js";
import { selectLocalVersion } from "../../lib/sync/syncOps.js";
import { payInvoice } from "./billing.js";
import { injectFault, putTask, removeTask } from "./sync.js";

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

/**
 * Runs `action`, and `interleavedAction` during its first request to one of `service[names]`:
 * before the server receives that request or, with `isAfterCommit`, before its reply arrives.
 */
async function interleaveRequest({ service, names, isAfterCommit }, action, interleavedAction) {
  const methods = { ...service };
  const restoreMethods = () => Object.assign(service, methods);
  for (const name of names) {
    service[name] = async (...parameters) => {
      restoreMethods();
      if (isAfterCommit) return service[name](...parameters).finally(interleavedAction);
      await interleavedAction();
      return service[name](...parameters);
    };
  }
  await action().finally(restoreMethods);
}

/** Both phones change a task while the first one's earlier change is in flight. */
async function changeTaskDuringPush(step) {
  const { phone, otherPhone, value } = step;
  const changeTask = (index, fields) =>
    ACTIONS[value % 3 === index ? "deleteTask" : "editTask"]({ ...step, ...fields });
  const service = phone.services.remoteDatabase;
  const request = { service, names: ["writeRows", "deleteRow"], isAfterCommit: value > 2 };
  await changeTask(0, { title: `${step.title} in flight` });
  await interleaveRequest(request, phone.sync.push, async () => {
    await changeTask(1);
    await changeTask(2, { phone: otherPhone, title: `${step.title} on the other phone` });
    await otherPhone.sync.synchronize();
  });
}

/** The other phone deletes or edits a draft, and both pull, while `issueNumber` is in flight. */
async function changeDraftDuringIssue(step) {
  const { phone, otherPhone, draft, value } = step;
  if (!draft) return;
  const request = { service: phone.services.callables, names: ["call"], isAfterCommit: value > 2 };
  await interleaveRequest(
    request,
    () => issueDocument(phone, draft),
    async () => {
      await runAction(value % 3 ? "deleteDraft" : "editDraft", { ...step, phone: otherPhone });
      await otherPhone.sync.synchronize();
      await phone.sync.synchronize();
    },
  );
}

const ACTIONS = {
  changeTaskDuringPush,
  changeDraftDuringIssue,
  async editTask(step) {
    await putTask(step.phone, step.taskId, step.title);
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

/** A refusal is a valid outcome of a random action. */
async function runAction(action, step) {
  try {
    await ACTIONS[action](step);
  } catch (error) {
    if (!(error instanceof BusinessRuleError)) throw error;
  }
}

export function runStep(phones, model, { action, phoneIndex, value }, stepIndex) {
  const phone = phones[phoneIndex];
  const document = phone.store.getState().documents.get(model.draftIds[value % 2]);
  return runAction(action, {
    phones,
    phone,
    otherPhone: phones[1 - phoneIndex],
    model,
    value,
    stepIndex,
    draft: document?.number ? undefined : document,
    taskId: `task-${value % 2}`,
    title: `Title ${stepIndex}`,
  });
}
