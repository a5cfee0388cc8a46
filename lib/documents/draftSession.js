import { isIssued } from "../../functions/domain/documentKind.js";
import { selectBusiness } from "../business/selectors.js";
import { buildEmptyDraft, saveDraft } from "./drafts.js";
import { selectProposedVatTreatment } from "./proposedVatTreatment.js";

/** Tracks the version of a draft that one editor shows. `defaults` apply if it is not stored yet. */
export function createDraftSession(context, documentId, defaults) {
  const state = context.store.getState();
  const initialDraft = state.documents.get(documentId) ?? {
    ...buildEmptyDraft(selectBusiness(state)),
    chosenVatTreatment: selectProposedVatTreatment(state, defaults.contactId),
    ...defaults,
    id: documentId,
  };
  let draft = initialDraft;

  return {
    initialDraft,
    getDraft: () => draft,

    /** Writes the whole draft, so that the stored version is always one that was on screen. */
    async save(changes) {
      draft = await saveDraft(context, { ...draft, ...changes });
    },

    isOutdated() {
      const storedDraft = context.store.getState().documents.get(documentId);
      return (
        Boolean(storedDraft) && !isIssued(storedDraft) && storedDraft.updatedAt !== draft.updatedAt
      );
    },
  };
}
