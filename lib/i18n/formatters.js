import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";

import { parseCalendarDate } from "../../functions/domain/dates.js";

const LOCALES = {
  // The French locale prints "do" before a month as "1er" on the first day, else as a number.
  fr: {
    dayToken: "do",
    tag: "fr-FR",
    dateLocale: fr,
    decimalSeparator: ",",
    percentSuffix: "\u00a0%",
  },
  en: { dayToken: "d", tag: "en-GB", dateLocale: enGB, decimalSeparator: ".", percentSuffix: "%" },
};

const formattersByLanguage = {};

function createFormatters({ dayToken, tag, dateLocale, decimalSeparator, percentSuffix }) {
  const currencyFormat = new Intl.NumberFormat(tag, { style: "currency", currency: "EUR" });
  const numberFormat = new Intl.NumberFormat(tag, { maximumFractionDigits: 3 });
  const formatDate = (calendarDate, pattern = "d MMM yyyy") =>
    format(parseCalendarDate(calendarDate), pattern.replace(/\bd(?= MMM)/g, dayToken), {
      locale: dateLocale,
    });

  return {
    localeTag: tag,
    dateLocale,
    formatAmount: (amountCents) => currencyFormat.format(amountCents / 100),
    formatNumber: (value) => numberFormat.format(value),
    formatPercentage: (value) => `${numberFormat.format(value)}${percentSuffix}`,
    /** Formats a calendar date, with an optional date-fns `pattern`. */
    formatDate,
    formatNumericDate: (calendarDate) => formatDate(calendarDate, "dd/MM/yyyy"),
    formatMonth: (month) => formatDate(`${month}-01`, "LLLL yyyy"),

    /** Returns the text of an amount field: no grouping, no symbol, and "" for null. */
    formatAmountInput(amountCents) {
      if (typeof amountCents !== "number") return "";
      return (amountCents / 100).toFixed(2).replace(/\.00$/, "").replace(".", decimalSeparator);
    },

    formatNumberInput: (value) => String(value ?? "").replace(".", decimalSeparator),
  };
}

/** Returns the formatting functions of `language` ("fr" or "en"). Exported files use "fr". */
export function getFormatters(language) {
  formattersByLanguage[language] ??= createFormatters(LOCALES[language]);
  return formattersByLanguage[language];
}
