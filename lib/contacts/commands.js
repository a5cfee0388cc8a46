import { assertRule } from "../../functions/domain/errors.js";
import { MAX_NAME_LENGTH } from "../../functions/domain/limits.js";
import { runTransaction } from "../store/transaction.js";
import { EMPTY_CONTACT } from "./schemas.js";

/** Updates the contact `fields.id`, or creates one when `fields` has no id. */
export function saveContact(context, fields) {
  return runTransaction(context, (transaction) => {
    if (fields.id) return transaction.save("contacts", fields);
    assertRule(fields.name.length <= MAX_NAME_LENGTH, "textTooLong", { max: MAX_NAME_LENGTH });
    return transaction.save("contacts", {
      ...EMPTY_CONTACT,
      ...fields,
      id: transaction.createId(),
      createdAt: transaction.now,
      deletedAt: null,
    });
  });
}
