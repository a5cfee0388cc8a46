import { dequal } from "dequal";

import { isIssued } from "../../functions/domain/documentKind.js";
import { assertRule, BusinessRuleError } from "../../functions/domain/errors.js";
import { checkDraft } from "../../functions/domain/issuing.js";
import { isConnectionError } from "../errors.js";
import { createStateReader } from "../store/selectors.js";
import { runTransaction } from "../store/transaction.js";
import { sendIssueRequest } from "../sync/issueRequests.js";
import { getRowKey } from "../sync/syncOps.js";
import { selectEffectiveTemplate, selectLogoSource } from "../templates/selectors.js";

function selectIsLogoPending(state, draft) {
  const logo = selectLogoSource(state, selectEffectiveTemplate(state, draft.templateId)?.id);
  return Boolean(logo) && !logo.url;
}

/** Pushes the queue, and checks that the server has every row that the snapshot is made from. */
async function pushSourceRows({ store, sync, uid }, draft) {
  sync.resetBackoff();
  const { error } = await sync.push();
  assertRule(!error || !isConnectionError(error), "numberingNeedsConnection");
  if (error) throw error;
  const state = store.getState();
  assertRule(!selectIsLogoPending(state, draft), "logoNotUploaded");
  const opIds = [
    getRowKey("business", uid),
    getRowKey("documents", draft.id),
    getRowKey("contacts", draft.contactId),
    getRowKey("templates", selectEffectiveTemplate(state, draft.templateId)?.id),
    getRowKey("quoteDecisions", draft.sourceQuoteId ?? draft.revisedQuoteId),
  ];
  assertRule(!opIds.some((id) => state.syncOps.get(id)), "draftNotSynced");
}

/** Runs the server's checks on the phone's own rows, so that most refusals need no network. */
export async function checkIssuable({ store, services }, draft) {
  await checkDraft(createStateReader(store.getState()), draft, services.clock.getNow());
}

/** Numbers and freezes `draft`, the stored version that is on screen. Returns the issued row. */
export async function issueDocument(context, draft) {
  await checkIssuable(context, draft);
  await pushSourceRows(context, draft);
  await context.store.commit((batch) => {
    const storedDraft = batch.state.documents.get(draft.id);
    assertRule(storedDraft, "documentNotFound");
    assertRule(!isIssued(storedDraft), "documentReadOnly");
    batch.put("pendingIssues", draft);
  });

  let document;
  try {
    document = await sendIssueRequest(context, draft);
  } catch (error) {
    if (!(error instanceof BusinessRuleError)) throw new BusinessRuleError("issueOutcomeUnknown");
    // The phone's own check passed, so the server has rows that the phone lacks.
    await context.sync.synchronize();
    throw error;
  }
  const isSameContent =
    document.contactId === draft.contactId && dequal(document.lines, draft.lines);
  assertRule(isSameContent, "issuedOnAnotherDevice", { number: document.number });
  return document;
}

/** Saves the `business` and `contact` fields that the check before issuing asked for. */
export function saveMissingDetails(context, contactId, { business, contact }) {
  return runTransaction(context, (transaction) => {
    transaction.save("business", { ...business, id: context.uid });
    transaction.save("contacts", { ...contact, id: contactId });
  });
}
