import "intl-pluralrules";
import { createInstance } from "i18next";

import { getFormatters } from "./formatters.js";
import { MESSAGES_BY_FEATURE } from "./messageCatalog.js";

export const LANGUAGES = ["fr", "en"];

// A field error is a plain object, without a name.
const APP_ERROR_NAMES = [undefined, "BusinessRuleError", "ServiceError"];

// French puts a space before high punctuation and inside guillemets, where a line must not break.
const frenchSpacing = {
  type: "postProcessor",
  name: "frenchSpacing",
  process: (text) => text.replace(/ ([?!:;%»])/g, "\u00a0$1").replace(/« /g, "«\u00a0"),
};

/** Returns the messages of `language` by feature. Every feature's `errors` share one section. */
export function buildMessages(language) {
  const messages = { errors: {} };
  for (const [feature, messagesByLanguage] of Object.entries(MESSAGES_BY_FEATURE)) {
    const { errors, ...featureMessages } = messagesByLanguage[language];
    messages[feature] = featureMessages;
    Object.assign(messages.errors, errors);
  }
  return messages;
}

/** Returns `preference` unless it is "system"; then the phone's first supported language. */
export function resolveLanguage(preference, deviceLanguages) {
  return [preference, ...deviceLanguages].find((code) => LANGUAGES.includes(code)) ?? "en";
}

/** Messages can format a value with `{{name, amount}}`, `date`, `month` or `percentage`. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.use(frenchSpacing).init({
    lng: language,
    resources: { [language]: { translation: buildMessages(language) } },
    postProcess: language === "fr" && frenchSpacing.name,
    saveMissing: true,
    saveMissingPlurals: false,
    // The screen tests and the screenshot script fail on this line.
    missingKeyHandler: (_languages, _namespace, key) => console.error(`Missing message: ${key}`),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const formatters = getFormatters(language);
  const { formatter } = i18n.services;
  formatter.add("amount", (value) => formatters.formatAmount(value));
  formatter.add("date", (value) => formatters.formatDate(value));
  formatter.add("month", (value) => formatters.formatMonth(value));
  formatter.add("percentage", (value) => formatters.formatPercentage(value));
  return i18n;
}

/** Returns the user's message for a thrown error or a field error (`{ code, values }`). */
export function describeError(t, error) {
  const key = `errors.${error.code}`;
  const options = { replace: error.values, defaultValue: t("errors.unexpected") };
  // A library's own error codes have no message, so their absence is not reported.
  const isAppError = error.code && APP_ERROR_NAMES.includes(error.name);
  return t(isAppError ? key : [key, "errors.unexpected"], options);
}
