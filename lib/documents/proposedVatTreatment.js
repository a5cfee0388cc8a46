import { isIssued } from "../../functions/domain/documentKind.js";
import { listVatTreatments } from "../../functions/domain/vatTreatment.js";
import { selectBusiness } from "../business/selectors.js";
import { sortDescending } from "../collections.js";

const DOMESTIC_TREATMENTS = ["standard", "exempt", "exemptTraining"];

function findLatestDomesticSale(documents) {
  const sales = documents.filter(
    (row) =>
      isIssued(row) && !row.creditedInvoiceId && DOMESTIC_TREATMENTS.includes(row.vatTreatment),
  );
  return sortDescending(sales, (row) => row.updatedAt)[0];
}

/**
 * Returns the `chosenVatTreatment` of a new draft for `contactId` (optional): "exemptTraining" if
 * the client's latest document has it or, for a new client, the business's latest. Otherwise null.
 */
export function selectProposedVatTreatment(state, contactId) {
  const { contacts, documents } = state;
  const treatments = listVatTreatments(selectBusiness(state), contacts.get(contactId), "services");
  const isDomestic = DOMESTIC_TREATMENTS.includes(treatments[0]);
  if (!isDomestic || !treatments.includes("exemptTraining")) return null;
  const latestSale =
    findLatestDomesticSale(documents.findRows("contactId", contactId)) ??
    findLatestDomesticSale(documents.rows);
  return latestSale?.vatTreatment === "exemptTraining" ? "exemptTraining" : null;
}
