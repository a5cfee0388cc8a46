import { CONTACT_SCREENS } from "./contacts/routes.js";
import { DOCUMENT_SCREENS } from "./documents/routes.js";
import { FINANCE_SCREENS } from "./finance/routes.js";

/** Every screen that is pushed above the tabs, by route name. */
export const STACK_SCREENS = {
  ...CONTACT_SCREENS,
  ...DOCUMENT_SCREENS,
  ...FINANCE_SCREENS,
};
