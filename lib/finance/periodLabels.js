import { getFormatters } from "../i18n/formatters.js";
import { getFirstMonth, getPeriodType } from "./periods.js";

const DATE_PATTERNS = { month: "LLLL yyyy", quarter: "QQQQ yyyy", year: "yyyy" };

/** Returns the name of `period` as it reads inside a sentence, such as "1er trimestre 2027". */
export function formatPeriod(period, language) {
  const { formatDate } = getFormatters(language);
  const text = formatDate(`${getFirstMonth(period)}-01`, DATE_PATTERNS[getPeriodType(period)]);
  // date-fns writes "2ème"; the standard French abbreviation is "2e".
  return text.replace("ème", "e");
}

/** Returns the name of `period` with an initial capital. */
export function formatPeriodTitle(period, language) {
  const text = formatPeriod(period, language);
  return text[0].toUpperCase() + text.slice(1);
}
