import { getCalendarDate } from "../../../functions/domain/dates.js";
import { fr as paymentMessages } from "../../i18n/messages/payments.js";

// The ledger is in French, whatever the app's language.

export const LEDGER_TITLE = "Livre des recettes";

export function getMethodLabel(entry) {
  return paymentMessages.methods[entry.method];
}

/** Returns DD/MM/YYYY. An export formats thousands of dates, so this avoids parsing them. */
export function formatLedgerDate(calendarDate) {
  return calendarDate.split("-").reverse().join("/");
}

/** Returns the explanation of a negative `entry`, or "" for a receipt. */
export function buildRemark({ kind, recordedAt, reason }, timeZone) {
  if (kind === "receipt") return "";
  if (kind === "refund") return "Remboursement";
  const recordedDate = formatLedgerDate(getCalendarDate(recordedAt, timeZone));
  return [`Contre-passation enregistrée le ${recordedDate}`, reason].filter(Boolean).join(" : ");
}
