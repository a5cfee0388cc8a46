import { BusinessRuleError } from "../../functions/domain/errors.js";
import { memoizeByObject } from "../collections.js";
import { runSteps } from "../runSteps.js";
import { mergeRemoteRow } from "./merge.js";
import { describeRow } from "./subjects.js";

// `pendingIssues` holds each draft whose `issueNumber` call has no answer yet. The server may have
// numbered it, so it stays read-only until a repeated call answers.

const getInFlightIds = memoizeByObject(() => new Set());

/**
 * Calls `issueNumber` for a draft in `pendingIssues`, and returns the issued document.
 * `onRefusal(batch, error)` adds its writes to the commit that releases a refused draft.
 */
export async function sendIssueRequest({ store, services }, draft, onRefusal) {
  getInFlightIds(store).add(draft.id);
  try {
    const { document, counter } = await services.callables.call("issueNumber", { draft });
    await store.commit((batch) => {
      mergeRemoteRow(batch, "documents", document);
      if (counter) mergeRemoteRow(batch, "counters", counter);
    });
    return document;
  } catch (error) {
    if (error instanceof BusinessRuleError) {
      await store.commit((batch) => {
        batch.delete("pendingIssues", draft.id);
        onRefusal?.(batch, error);
      });
    }
    throw error;
  } finally {
    getInFlightIds(store).delete(draft.id);
  }
}

/** A refusal becomes a notice, since no screen is waiting for it. */
async function repeatIssueRequest(context, documentId) {
  const draft = context.store.getState().pendingIssues.get(documentId);
  if (!draft || getInFlightIds(context.store).has(documentId)) return;
  try {
    await sendIssueRequest(context, draft, (batch, { code, values }) => {
      const refusedDraft = describeRow(batch.state, "documents", draft);
      batch.put("syncNotices", { id: documentId, documentId, refusedDraft, code, values });
    });
  } catch (error) {
    if (!(error instanceof BusinessRuleError)) throw error;
  }
}

/** Repeats every call that got no answer. */
export function repeatIssueRequests(context) {
  const drafts = context.store.getState().pendingIssues.rows;
  return runSteps(drafts.map((draft) => () => repeatIssueRequest(context, draft.id)));
}
