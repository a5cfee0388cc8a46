import { MAX_QUANTITY_DECIMALS } from "../../functions/domain/limits.js";
import { calculateLineCents, prorateCents, sumField } from "../../functions/domain/money.js";
import { groupItems } from "../collections.js";
import { getFormatters } from "../i18n/formatters.js";
import { TIME_LINE_ID } from "../timeEntries/billedEntries.js";
import { formatMinutes } from "../timeEntries/duration.js";

// Documents are in French, whatever the app's language.

// More titles could exceed the maximum length of a description.
const MAX_LISTED_TASK_COUNT = 20;

/** Returns the `{ qty, amountCents }` of `minutes` at a rate. The amount is rounded once. */
export function priceMinutes(minutes, { billingUnit, rateCents, hoursPerDay }) {
  // `hoursPerDay` has two decimals, so a unit is a whole number of seconds.
  const unitSeconds = Math.round((billingUnit === "day" ? hoursPerDay : 1) * 3600);
  return {
    qty: Number(((minutes * 60) / unitSeconds).toFixed(MAX_QUANTITY_DECIMALS)),
    amountCents: prorateCents(rateCents, minutes * 60, unitSeconds),
  };
}

function describeRate({ billingUnit, rateCents, hoursPerDay }) {
  const { formatAmount, formatNumber } = getFormatters("fr");
  const unit = billingUnit === "day" ? `jour de ${formatNumber(hoursPerDay)}\u00a0h` : "heure";
  return `${formatAmount(rateCents)} HT par ${unit}`;
}

function describeTasks(tasks, entries) {
  const entriesByTitle = groupItems(entries, ({ taskId }) => tasks.get(taskId)?.title);
  const titleCount = [...entriesByTitle.keys()].filter(Boolean).length;
  if (titleCount === 0 || titleCount > MAX_LISTED_TASK_COUNT) return [];
  return [...entriesByTitle].map(
    ([title = "Autres travaux", rows]) =>
      `– ${title} (${formatMinutes(sumField(rows, "minutes"))})`,
  );
}

/**
 * Returns the one invoice line for `entries` at the rate of `mission`. If a three-decimal quantity
 * would change the amount (25 min at 60 € is 25.00, but 0.417 h is 25.02), the line is a flat amount.
 */
export function buildTimeLine({ tasks }, mission, entries) {
  const minutes = sumField(entries, "minutes");
  const { qty, amountCents } = priceMinutes(minutes, mission);
  const line = {
    id: TIME_LINE_ID,
    description: [
      mission.title,
      `Temps passé\u00a0: ${formatMinutes(minutes)} à ${describeRate(mission)}`,
      ...describeTasks(tasks, entries),
    ].join("\n"),
    qty,
    unit: mission.billingUnit,
    unitPriceCents: mission.rateCents,
    discountPct: 0,
  };
  if (calculateLineCents(line) === amountCents) return line;
  return { ...line, qty: 1, unit: "flatRate", unitPriceCents: amountCents };
}
