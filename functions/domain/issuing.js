import { dequal } from "dequal";

import { getCalendarDate, getNextUpdatedAt, getYear } from "./dates.js";
import { isIssued } from "./documentKind.js";
import { assertRule } from "./errors.js";
import { formatDocumentNumber, getCounterId, incrementCounter } from "./numbering.js";
import { freezeDraft } from "./snapshot.js";
import { validateDraft } from "./validateDraft.js";
import { validateRelations } from "./validateRelations.js";

// A `reader` exposes one account's rows, from the local store or a Firestore transaction:
// `getBusiness()`, `getRow(table, id)`, `findRows(table, field, value)` and
// `findRowsContaining(table, arrayField, values)`.

/** Returns the rows that the snapshot of `draft` is made from, and its issue date at `now`. */
export async function readSnapshotSources(reader, draft, now) {
  const readReference = (table, id) => (id ? reader.getRow(table, id) : null);
  const [business, contact, chosenTemplate, sourceQuote, creditedInvoice, revisedQuote] =
    await Promise.all([
      reader.getBusiness(),
      readReference("contacts", draft.contactId),
      readReference("templates", draft.templateId),
      readReference("documents", draft.sourceQuoteId),
      readReference("documents", draft.creditedInvoiceId),
      readReference("documents", draft.revisedQuoteId),
    ]);
  assertRule(business, "businessRequired");
  const template = chosenTemplate ?? (await readReference("templates", business.defaultTemplateId));
  const issueDate = getCalendarDate(now, business.timeZone);
  return { business, contact, template, sourceQuote, creditedInvoice, revisedQuote, issueDate };
}

/** Runs every check that precedes issuing, and returns the snapshot's sources. */
export async function checkDraft(reader, draft, now) {
  const sources = await readSnapshotSources(reader, draft, now);
  await validateRelations(reader, draft);
  validateDraft(draft, sources);
  return sources;
}

/** Returns the issued `document` and the incremented `counter` for a checked draft. */
export function numberDraft(draft, sources, previousCounter, now) {
  const { business, issueDate } = sources;
  const counter = incrementCounter(previousCounter, {
    business,
    series: draft.type,
    year: getYear(issueDate),
  });
  return {
    counter: { ...counter, updatedAt: getNextUpdatedAt(now, previousCounter?.updatedAt) },
    document: {
      ...freezeDraft(draft, sources),
      number: formatDocumentNumber(business, counter),
      status: "sent",
      updatedAt: getNextUpdatedAt(now, draft.updatedAt),
    },
  };
}

/**
 * Answers a request to issue `expectedDraft`, the version on the user's screen. The caller writes
 * `document` and `counter` atomically. A repeated request has no `counter` and nothing to write.
 */
export async function resolveIssueRequest(reader, expectedDraft, now) {
  const draft = await reader.getRow("documents", expectedDraft.id);
  assertRule(draft, "documentNotFound");
  if (isIssued(draft)) return { document: draft };
  assertRule(dequal(draft, expectedDraft), "staleDraft");
  const sources = await checkDraft(reader, draft, now);
  const counterId = getCounterId(draft.type, getYear(sources.issueDate));
  return numberDraft(draft, sources, await reader.getRow("counters", counterId), now);
}
