import { freezeDraft } from "../../functions/domain/snapshot.js";
import { calculateDocumentTotals } from "../../functions/domain/totals.js";
import { applyVatTreatment, listVatTreatments } from "../../functions/domain/vatTreatment.js";
import { selectBusiness, selectToday } from "../business/selectors.js";
import { buildEmptyDraft } from "../documents/drafts.js";
import { renderFrozenDocument } from "../documents/pdf.js";

const EXAMPLE_CLIENT = {
  category: "business",
  name: "Nom du client",
  address: { street: "1 place de la Mairie", postcode: "75004", city: "Paris", country: "FR" },
};

const EXAMPLE_LINES = [
  {
    description: "Étude préalable\nEntretiens, visite sur site et analyse de l’existant.",
    qty: 3,
    unit: "day",
    unitPriceCents: 40000,
  },
  { description: "Réunion de restitution", qty: 2, unit: "hour", unitPriceCents: 6500 },
  { description: "Rapport de synthèse", qty: 1, unit: "flatRate", unitPriceCents: 25000 },
];

/** Returns the HTML of an example invoice from the user's business, in an unsaved `template`. */
export function renderTemplatePreview(context, { logo, ...template }) {
  const state = context.store.getState();
  const business = selectBusiness(state);
  const [vatTreatment] = listVatTreatments(business);
  const draft = {
    ...buildEmptyDraft(business),
    type: "invoice",
    number: "EXEMPLE",
    vatTreatment,
    lines: applyVatTreatment(EXAMPLE_LINES, vatTreatment),
  };
  const issueDate = selectToday(state, context.services.clock.getNow());
  const document = freezeDraft(
    { ...draft, ...calculateDocumentTotals(draft) },
    { business, contact: EXAMPLE_CLIENT, template, issueDate },
  );
  return renderFrozenDocument(context, { document, logo });
}
