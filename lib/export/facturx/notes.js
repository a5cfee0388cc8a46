import { isFrenchParty } from "../../../functions/domain/missingDetails.js";
import { listFooterParagraphs } from "../document/content.js";
import { sanitizeText } from "./values.js";

/** Returns the document's notes with their UNTDID 4451 subject codes. */
export function buildNotes({ notes, snapshot }) {
  const { mentions, client } = snapshot;
  const textsBySubjectCode = {
    // Rule BR-FR-05 demands these three even on a credit note, whose page has no payment terms.
    PMD: mentions.latePenalty ?? "Pénalités de retard : sans objet pour un avoir",
    PMT: mentions.recoveryIndemnity ?? "Frais de recouvrement : sans objet pour un avoir",
    AAB: mentions.earlyPayment ?? "Escompte : sans objet pour un avoir",
    BAR: isFrenchParty(client) ? "B2B" : "B2BINT",
    REG: listFooterParagraphs(snapshot).join("\n"),
    AAI: notes,
  };
  return Object.entries(textsBySubjectCode)
    .map(([code, text]) => ({ "ram:Content": sanitizeText(text), "ram:SubjectCode": code }))
    .filter((note) => note["ram:Content"]);
}
