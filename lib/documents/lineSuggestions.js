import memoizeOne from "memoize-one";

import { hasLineAmount } from "../../functions/domain/totals.js";
import { sortDescending } from "../collections.js";
import { createMatcher, normalizeText } from "../search.js";

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

/** Returns the latest line of each description, the most recent first. */
function buildLineHistory(documents) {
  const entriesByDescription = new Map();
  for (const { lines } of sortDescending(documents, (document) => document.updatedAt)) {
    for (const line of lines) {
      if (entriesByDescription.has(line.description) || !hasLineAmount(line)) continue;
      const searchText = normalizeText(line.description);
      entriesByDescription.set(line.description, { line, searchText });
    }
  }
  return [...entriesByDescription.values()];
}

/**
 * Returns `suggestLines(query)` over the lines of every document in `state` except `draftId`.
 * The history is built at the first query, so that opening the editor does not wait for it.
 */
export function createLineSuggester(state, draftId) {
  const getHistory = memoizeOne(() =>
    buildLineHistory(
      state.documents.rows.filter(
        (document) => document.id !== draftId && !document.isDeposit && !document.creditedInvoiceId,
      ),
    ),
  );

  return function suggestLines(query) {
    if (query.trim().length < MIN_QUERY_LENGTH) return [];
    const isMatch = createMatcher(query);
    const suggestions = [];
    for (const { line, searchText } of getHistory()) {
      if (isMatch(searchText)) suggestions.push(line);
      if (suggestions.length === MAX_SUGGESTION_COUNT) break;
    }
    return suggestions;
  };
}
