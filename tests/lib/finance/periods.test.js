import assert from "node:assert/strict";
import { test } from "node:test";

import { formatPeriodTitle } from "../../../lib/finance/periodLabels.js";
import { convertPeriod, shiftPeriod } from "../../../lib/finance/periods.js";

test("shifts months and quarters across years", () => {
  assert.deepEqual(
    [shiftPeriod("2027-01", -1), shiftPeriod("2027-Q4", 1), shiftPeriod("2027", -1)],
    ["2026-12", "2028-Q1", "2026"],
  );
});

test("converts a year to its latest month that has started", () => {
  assert.deepEqual(
    ["2026", "2027"].map((year) => convertPeriod(year, "month", "2027-05-10")),
    ["2026-12", "2027-05"],
  );
});

test("names periods in French", () => {
  assert.deepEqual(
    ["2027-08", "2027-Q1", "2027-Q2", "2027"].map((period) => formatPeriodTitle(period, "fr")),
    ["Août 2027", "1er trimestre 2027", "2e trimestre 2027", "2027"],
  );
});
