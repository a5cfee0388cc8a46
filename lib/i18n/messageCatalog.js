import * as auth from "./messages/auth.js";
import * as cockpit from "./messages/cockpit.js";
import * as common from "./messages/common.js";
import * as contacts from "./messages/contacts.js";
import * as documents from "./messages/documents.js";
import * as finance from "./messages/finance.js";
import * as issuing from "./messages/issuing.js";
import * as payments from "./messages/payments.js";
import * as setup from "./messages/setup.js";
import * as sync from "./messages/sync.js";

/** Each module exports `fr` and `en`. Its name is the first segment of its message keys. */
export const MESSAGES_BY_FEATURE = {
  auth,
  cockpit,
  common,
  contacts,
  documents,
  finance,
  issuing,
  payments,
  setup,
  sync,
};
