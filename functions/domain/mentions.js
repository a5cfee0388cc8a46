import { getDocumentKind } from "./documentKind.js";
import { isFrenchPublicBody, isProfessional } from "./parties.js";
import { isVatCharged } from "./vatTreatment.js";

// Newest first. A document takes the first entry that is valid on its issue date.
const WORDING_VERSIONS = [
  {
    validFrom: "2013-01-01",
    exempt: "TVA non applicable, article 293 B du CGI",
    reverseCharge: "Autoliquidation",
    outsideEu: "TVA non applicable – art. 259-1 du CGI",
    intraEuGoods: "Exonération de TVA, article 262 ter, I du CGI",
    exportGoods: "Exonération de TVA, article 262, I du CGI",
    exemptTraining: "Exonération de TVA, article 261-4-4° a du CGI",
    vatOnDebits: "Option pour le paiement de la taxe d'après les débits",
    earlyPayment: "Escompte pour paiement anticipé : néant",
    latePenalty: "Pénalités de retard : taux de refinancement de la BCE majoré de 10 points",
    publicLatePenalty:
      "Intérêts moratoires : taux de refinancement de la BCE majoré de 8 points (article R2192-31 du code de la commande publique)",
    recoveryIndemnity:
      "Indemnité forfaitaire pour frais de recouvrement en cas de retard de paiement : 40 €",
  },
];

const GOODS_TREATMENTS = { reverseCharge: "intraEuGoods", outsideEu: "exportGoods" };

function findWording(issueDate) {
  return WORDING_VERSIONS.find(({ validFrom }) => validFrom <= issueDate);
}

/** Returns the reason why `vatTreatment` charges no VAT, or null if it does. */
export function getVatWording(vatTreatment, issueDate) {
  return findWording(issueDate)[vatTreatment] ?? null;
}

function listVatMentions(wording, { vatTreatment, operationType }, business) {
  if (isVatCharged(vatTreatment)) return business.hasVatOnDebits ? [wording.vatOnDebits] : [];
  if (operationType === "both" && vatTreatment in GOODS_TREATMENTS) {
    const goodsTreatment = business.vatExempt ? "exempt" : GOODS_TREATMENTS[vatTreatment];
    return [`Biens : ${wording[goodsTreatment]}`, `Services : ${wording[vatTreatment]}`];
  }
  if (vatTreatment === "reverseCharge" && business.vatExempt) {
    return [wording.exempt, wording.reverseCharge];
  }
  return [wording[vatTreatment]];
}

/** A deposit that was invoiced without VAT under another treatment keeps its own reason. */
function listDeductionMentions({ deductions, vatTreatment }) {
  return deductions
    .filter((deposit) => deposit.number && deposit.vatTreatment !== vatTreatment)
    .filter((deposit) => !isVatCharged(deposit.vatTreatment))
    .map(
      (deposit) =>
        `Acompte ${deposit.number} : ${getVatWording(deposit.vatTreatment, deposit.issueDate)}`,
    );
}

/** Returns the legal wording of `document`. A payment mention that does not apply is null. */
export function buildMentions(document, { business, contact, creditedInvoice, issueDate }) {
  const wording = findWording(issueDate);
  const isPayable = !["quote", "creditNote"].includes(getDocumentKind(document));
  const hasPenalties = isPayable && isProfessional(contact);
  const latePenalty = isFrenchPublicBody(contact) ? wording.publicLatePenalty : wording.latePenalty;
  return {
    vat: creditedInvoice?.snapshot.mentions.vat ?? [
      ...listVatMentions(wording, document, business),
      ...listDeductionMentions(document),
    ],
    earlyPayment: isPayable ? wording.earlyPayment : null,
    latePenalty: hasPenalties ? latePenalty : null,
    recoveryIndemnity: hasPenalties ? wording.recoveryIndemnity : null,
  };
}
