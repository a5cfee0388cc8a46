import { getMonth, getYear } from "../../functions/domain/dates.js";
import { addMonths } from "../../lib/finance/periods.js";
import { selectMonthTurnoverCents } from "../../lib/finance/selectors.js";
import { selectVatDueDate, THRESHOLD_TABLES } from "../../lib/finance/thresholds.js";
import { Table } from "../../lib/store/table.js";

function buildTable(rows) {
  return new Table().applyChanges(rows.map((row) => ({ id: row.id, row })));
}

/** Marks every ended month as declared, except the latest. */
export function addDeclarations({ addRow, rowsByTable, startDate, today }) {
  const state = Object.fromEntries(
    THRESHOLD_TABLES.map((name) => [name, buildTable(rowsByTable[name])]),
  );
  const undeclaredMonth = addMonths(getMonth(today), -1);
  for (let month = getMonth(startDate); month < undeclaredMonth; month = addMonths(month, 1)) {
    addRow("declarations", {
      id: month,
      period: month,
      turnoverCents: selectMonthTurnoverCents(state, month),
      date: `${addMonths(month, 1)}-12`,
    });
  }
  // Generated documents are exempt at every size. Above the thresholds, this field records that the
  // user kept the exemption, so that opening the account does not switch it to VAT.
  rowsByTable.business[0].vatDueDate = selectVatDueDate(state, getYear(today));
}
