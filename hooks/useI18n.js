import { use } from "react";
import { I18nContext } from "react-i18next";

import { memoizeByObject } from "../lib/collections.js";
import { describeError } from "../lib/i18n/createI18n.js";
import { getFormatters } from "../lib/i18n/formatters.js";

const getTranslator = memoizeByObject(({ t, language }) => ({
  t,
  language,
  describeError: (error) => describeError(t, error),
  /** Returns `{ value, label }` options whose labels are the messages under `keyPrefix`. */
  buildOptions: (keyPrefix, values) =>
    values.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) })),
  ...getFormatters(language),
}));

/** Returns `t`, `language`, `describeError`, `buildOptions` and the formatters. */
export function useI18n() {
  return getTranslator(use(I18nContext).i18n);
}
