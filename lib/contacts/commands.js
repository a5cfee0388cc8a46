import { assertRule } from "../../functions/domain/errors.js";
import { MAX_NAME_LENGTH } from "../../functions/domain/limits.js";
import { writeRow } from "../rowCommands.js";
import { runTransaction } from "../store/transaction.js";
import { EMPTY_CONTACT } from "./schemas.js";

/** Updates the contact `fields.id`, or creates one when `fields` has no id. */
export function saveContact(context, fields) {
  return runTransaction(context, (transaction) => {
    const nameLength = fields.name?.length ?? 0;
    assertRule(nameLength <= MAX_NAME_LENGTH, "textTooLong", { max: MAX_NAME_LENGTH });
    return writeRow(transaction, "contacts", fields, { ...EMPTY_CONTACT, deletedAt: null });
  });
}

/** Hides a contact and removes its follow-ups. The row stays, for its documents and missions. */
export function deleteContact(context, contactId) {
  return runTransaction(context, (transaction) => {
    writeRow(transaction, "contacts", { id: contactId, deletedAt: transaction.now });
    for (const { id } of transaction.state.followUps.findRows("contactId", contactId)) {
      transaction.remove("followUps", id);
    }
  });
}
