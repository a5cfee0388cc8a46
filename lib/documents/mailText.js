import { getDocumentKind } from "../../functions/domain/documentKind.js";
import { describeReference, formatLegalName } from "../export/document/content.js";
import { KIND_LABELS } from "../export/document/labels.js";
import { getFormatters } from "../i18n/formatters.js";

// Like the documents, these messages are in French whatever the app's language.

const { formatAmount, formatNumericDate } = getFormatters("fr");

function buildMessage(document, subjectPrefix, paragraphs) {
  const { seller } = document.snapshot;
  const title = `${KIND_LABELS[getDocumentKind(document)]} ${document.number}`;
  const closing = ["Cordialement,", formatLegalName(seller), seller.tradeName, seller.phone];
  return {
    subject: `${subjectPrefix}${title} – ${seller.tradeName || seller.legalName}`,
    body: ["Bonjour,", ...paragraphs, closing.filter(Boolean).join("\n")]
      .filter(Boolean)
      .join("\n\n"),
  };
}

function describeAmountDue({ dueDate, totalInclTaxCents }, { status, balanceCents }) {
  if (status === "cancelled") return "Elle a été annulée par un avoir.";
  if (balanceCents <= 0) return "Il ne reste rien à régler.";
  const deadline = `Son échéance est fixée au ${formatNumericDate(dueDate)}.`;
  if (balanceCents === totalInclTaxCents) return deadline;
  return `${deadline} Il reste ${formatAmount(balanceCents)} à régler.`;
}

function listCoverParagraphs(summary) {
  const { document, kind, status } = summary;
  const amount = formatAmount(Math.abs(document.totalInclTaxCents));
  const introduce = (noun) =>
    `Veuillez trouver ci-joint ${noun} ${document.number}, d’un montant de ${amount}.`;
  if (kind === "quote") {
    return [
      introduce("le devis"),
      status === "sent" &&
        `Il est valable jusqu’au ${formatNumericDate(document.validUntil)}. S’il vous convient, merci de me le retourner daté et signé, avec la mention « Bon pour accord ».`,
      "Je reste à votre disposition pour toute question.",
    ];
  }
  if (kind === "creditNote") {
    const invoiceReference = describeReference(document.snapshot.creditedInvoice);
    return [`${introduce("l’avoir")} Il s’applique à la facture ${invoiceReference}.`];
  }
  const noun = kind === "depositInvoice" ? "la facture d’acompte" : "la facture";
  return [
    `${introduce(noun)} ${describeAmountDue(document, summary)}`,
    "Je vous remercie de votre confiance.",
  ];
}

/** Returns the `subject` and `body` that accompany the issued document of `summary`. */
export function buildCoverMessage(summary) {
  return buildMessage(summary.document, "", listCoverParagraphs(summary));
}

/** `daysLate` is 0 until the due date has passed. `previousDate` is that of the last reminder. */
export function buildReminderMessage(invoice, { balanceCents, daysLate, previousDate }) {
  const reference = describeReference(invoice);
  const dueDate = formatNumericDate(invoice.dueDate);
  const balance = formatAmount(balanceCents);
  const isLate = daysLate > 0;
  const request = [
    previousDate && `Je vous avais écrit à ce sujet le ${formatNumericDate(previousDate)}.`,
    isLate && "Pourriez-vous procéder au règlement, ou m’en indiquer la date ?",
    `Vous trouverez la facture ci-jointe${invoice.snapshot.seller.iban ? ", avec mes coordonnées bancaires" : ""}.`,
  ];
  return buildMessage(invoice, isLate ? "Relance : " : "Rappel : ", [
    isLate
      ? `Sauf erreur de ma part, il reste ${balance} à régler sur la facture ${reference}. Elle est arrivée à échéance le ${dueDate}, soit ${daysLate} ${daysLate > 1 ? "jours" : "jour"} de retard.`
      : `Je me permets de vous rappeler que la facture ${reference} arrive à échéance le ${dueDate}. Il reste ${balance} à régler.`,
    request.filter(Boolean).join(" "),
    "Si votre règlement a croisé ce message, merci de ne pas en tenir compte.",
  ]);
}
