import * as account from "./messages/account.js";
import * as agenda from "./messages/agenda.js";
import * as auth from "./messages/auth.js";
import * as calendarSync from "./messages/calendarSync.js";
import * as cockpit from "./messages/cockpit.js";
import * as common from "./messages/common.js";
import * as contacts from "./messages/contacts.js";
import * as corrections from "./messages/corrections.js";
import * as dataExport from "./messages/dataExport.js";
import * as declarations from "./messages/declarations.js";
import * as documentList from "./messages/documentList.js";
import * as documents from "./messages/documents.js";
import * as draftEditor from "./messages/draftEditor.js";
import * as facturx from "./messages/facturx.js";
import * as finance from "./messages/finance.js";
import * as followUps from "./messages/followUps.js";
import * as issuing from "./messages/issuing.js";
import * as mail from "./messages/mail.js";
import * as media from "./messages/media.js";
import * as missions from "./messages/missions.js";
import * as payments from "./messages/payments.js";
import * as pomodoro from "./messages/pomodoro.js";
import * as reminders from "./messages/reminders.js";
import * as settings from "./messages/settings.js";
import * as setup from "./messages/setup.js";
import * as sops from "./messages/sops.js";
import * as surfaces from "./messages/surfaces.js";
import * as sync from "./messages/sync.js";
import * as tasks from "./messages/tasks.js";
import * as templates from "./messages/templates.js";
import * as thresholds from "./messages/thresholds.js";

/** Each module exports `fr` and `en`. Its name is the first segment of its message keys. */
export const MESSAGES_BY_FEATURE = {
  account,
  agenda,
  auth,
  calendarSync,
  cockpit,
  common,
  contacts,
  corrections,
  dataExport,
  declarations,
  documentList,
  documents,
  draftEditor,
  facturx,
  finance,
  followUps,
  issuing,
  mail,
  media,
  missions,
  payments,
  pomodoro,
  reminders,
  settings,
  setup,
  sops,
  surfaces,
  sync,
  tasks,
  templates,
  thresholds,
};
