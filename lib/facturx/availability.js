import { isIssued } from "../../functions/domain/documentKind.js";
import {
  findMissingFacturXDetails,
  isFacturXApplicable,
} from "../../functions/domain/missingDetails.js";
import { selectBusiness } from "../business/selectors.js";

/** Returns the paths of the details that the Factur-X file of `draft` would lack today. */
export function selectMissingFacturXDetails(state, draft) {
  return findMissingFacturXDetails({
    document: draft,
    business: selectBusiness(state),
    contact: state.contacts.get(draft.contactId),
  });
}

/** Returns the paths of the Factur-X details that were skipped when `document` was issued. */
export function listSkippedDetails(document) {
  const { seller, client } = document.snapshot;
  return findMissingFacturXDetails({ document, business: seller, contact: client });
}

export function isInvoiceToProfessional(document) {
  return isIssued(document) && isFacturXApplicable(document, document.snapshot.client);
}

export function hasFacturX(document) {
  return isInvoiceToProfessional(document) && listSkippedDetails(document).length === 0;
}
