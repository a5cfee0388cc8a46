import { getMonth } from "../../functions/domain/dates.js";
import { assertRule } from "../../functions/domain/errors.js";
import { selectBusiness } from "../business/selectors.js";
import { createSelector } from "../store/createSelector.js";
import { runTransaction } from "../store/transaction.js";
import {
  getDeadline,
  selectDeclarationMark,
  selectDeclarationPeriods,
  selectIsTracked,
  selectUndeclaredPeriods,
} from "./deadlines.js";
import { getLastMonth, listMonths } from "./periods.js";
import { selectMonthTurnoverCents, selectPeriodFigures } from "./selectors.js";

/** URSSAF's form takes whole euros, and no negative amount. */
function roundDeclarableCents(turnoverCents) {
  return Math.round(Math.max(0, turnoverCents) / 100) * 100;
}

function hasPeriodEnded(period, today) {
  return getLastMonth(period) < getMonth(today);
}

/** Returns the amount to declare now minus the amount declared, or 0 for an undeclared period. */
function selectDifferenceCents(state, period) {
  if (!selectDeclarationMark(state, period)) return 0;
  let currentCents = 0;
  let declaredCents = 0;
  for (const month of listMonths(period)) {
    const turnoverCents = selectMonthTurnoverCents(state, month);
    currentCents += turnoverCents;
    declaredCents += state.declarations.get(month)?.turnoverCents ?? turnoverCents;
  }
  return roundDeclarableCents(currentCents) - roundDeclarableCents(declaredCents);
}

function selectStatus(state, { period, deadline, declaredDate, differenceCents }, today) {
  if (declaredDate) return differenceCents === 0 ? "declared" : "changed";
  if (!hasPeriodEnded(period, today)) return "open";
  if (!selectIsTracked(state, period)) return "untracked";
  return deadline < today ? "late" : "due";
}

/** Returns the figures, deadline and `status` of the declaration of `period`. */
export function selectDeclaration(state, period, today) {
  const business = selectBusiness(state);
  const { turnoverCents, contributionCents } = selectPeriodFigures(state, period);
  const declaration = {
    period,
    turnoverCents,
    contributionCents,
    declarableCents: roundDeclarableCents(turnoverCents),
    deadline: getDeadline(business, period),
    declaredDate: selectDeclarationMark(state, period)?.date ?? null,
    differenceCents: selectDifferenceCents(state, period),
  };
  return { ...declaration, status: selectStatus(state, declaration, today) };
}

/** Returns the number of periods that are past their deadline, and that changed once declared. */
export const selectDeclarationWarnings = createSelector(
  ["business", "declarations", "ledgerEntries"],
  (business, declarations, ledgerEntries, today) => {
    const state = { business, declarations, ledgerEntries };
    const isLate = ({ deadline }) => deadline < today;
    const isChanged = (period) => selectDifferenceCents(state, period) !== 0;
    return {
      lateCount: selectUndeclaredPeriods(state, today).filter(isLate).length,
      changedCount: selectDeclarationPeriods(state, today).filter(isChanged).length,
    };
  },
);

/** Records the current turnover of `period` as declared. Repeating it records an amendment. */
export function markDeclared(context, period) {
  return runTransaction(context, (transaction) => {
    const date = transaction.getToday();
    assertRule(hasPeriodEnded(period, date), "periodNotEnded");
    for (const month of listMonths(period)) {
      const turnoverCents = selectMonthTurnoverCents(transaction.state, month);
      transaction.save("declarations", { id: month, period: month, turnoverCents, date });
    }
  });
}

export function unmarkDeclared(context, period) {
  return runTransaction(context, (transaction) => {
    for (const month of listMonths(period)) transaction.remove("declarations", month);
  });
}
