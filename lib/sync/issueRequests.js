import { BusinessRuleError } from "../../functions/domain/errors.js";
import { mergeRemoteRow } from "./merge.js";

// `pendingIssues` holds each draft whose `issueNumber` call has no answer yet. The server may have
// numbered it, so it stays read-only until a repeated call answers.

/** Calls `issueNumber` for a draft in `pendingIssues`, and returns the issued document. */
export async function sendIssueRequest({ store, services }, draft) {
  let response;
  try {
    response = await services.callables.call("issueNumber", { draft });
  } catch (error) {
    if (error instanceof BusinessRuleError) {
      await store.commit((batch) => batch.delete("pendingIssues", draft.id));
    }
    throw error;
  }
  await store.commit((batch) => {
    mergeRemoteRow(batch, "documents", response.document);
    if (response.counter) mergeRemoteRow(batch, "counters", response.counter);
  });
  return response.document;
}

/** Repeats every unanswered call. A refusal becomes a notice, since no screen is waiting for it. */
export async function repeatIssueRequests(context) {
  for (const draft of context.store.getState().pendingIssues.rows) {
    try {
      await sendIssueRequest(context, draft);
    } catch (error) {
      if (!(error instanceof BusinessRuleError)) throw error;
      const notice = { id: draft.id, code: error.code, values: error.values };
      await context.store.commit((batch) => batch.put("syncNotices", notice));
    }
  }
}
