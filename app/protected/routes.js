import { ACCOUNT_SCREENS } from "./account/routes.js";
import { AGENDA_SCREENS } from "./agenda/routes.js";
import { CONTACT_SCREENS } from "./contacts/routes.js";
import { DOCUMENT_SCREENS } from "./documents/routes.js";
import { FINANCE_SCREENS } from "./finance/routes.js";
import { MISSION_SCREENS } from "./missions/routes.js";
import { POMODORO_SCREENS } from "./pomodoro/routes.js";
import { SETTINGS_SCREENS } from "./settings/routes.js";
import { SOP_SCREENS } from "./sops/routes.js";
import { TEMPLATE_SCREENS } from "./templates/routes.js";

/** Every screen that is pushed above the tabs, by route name. */
export const STACK_SCREENS = {
  ...ACCOUNT_SCREENS,
  ...AGENDA_SCREENS,
  ...CONTACT_SCREENS,
  ...DOCUMENT_SCREENS,
  ...FINANCE_SCREENS,
  ...MISSION_SCREENS,
  ...POMODORO_SCREENS,
  ...SETTINGS_SCREENS,
  ...SOP_SCREENS,
  ...TEMPLATE_SCREENS,
};
