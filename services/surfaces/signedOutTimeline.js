import { getLocales } from "expo-localization";

import { createI18n, resolveLanguage } from "../../lib/i18n/createI18n.js";
import { buildOpenAppEntry } from "../../lib/surfaces/timeline.js";

/** Returns the timeline of a phone without an account, in the phone's language. */
export function buildSignedOutTimeline() {
  const deviceLanguages = getLocales().map(({ languageCode }) => languageCode);
  const { t } = createI18n(resolveLanguage("system", deviceLanguages));
  return [buildOpenAppEntry(t, Date.now())];
}
