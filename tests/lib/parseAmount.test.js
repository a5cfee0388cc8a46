import assert from "node:assert/strict";
import { test } from "node:test";

import { constantFrom, integer, property } from "fast-check";

import { getFormatters } from "../../lib/i18n/formatters.js";
import { parseAmountCents, parseDecimal, parsePercentage } from "../../lib/parseAmount.js";
import { assertProperty } from "../support/properties.js";

const SPELLINGS = [
  "1 234,50",
  "1\u00a0234,50",
  "1\u202f234,50\u00a0€",
  "1234.5",
  "1.234,50",
  "1,234.50",
  "€1,234.50",
  "1234€50",
  " 1234,50 EUR\n",
];
const UNREADABLE_TEXTS = [
  "1,234",
  "1.234",
  "12abc",
  "1e3",
  "",
  "€",
  ",",
  "12 34",
  "1,2,3",
  "0x10",
  "9".repeat(20),
];

for (const text of SPELLINGS) {
  test(`reads ${JSON.stringify(text)} as 1,234.50`, () => {
    assert.equal(parseAmountCents(text), 123450);
  });
}

for (const text of UNREADABLE_TEXTS) {
  test(`refuses the amount ${JSON.stringify(text)}`, () => {
    assert.equal(parseAmountCents(text), null);
  });
}

test("reads a quantity with three decimals", () => {
  assert.equal(parseDecimal("1,125", 3), 1.125);
});

test("refuses a quantity with four decimals", () => {
  assert.equal(parseDecimal("1,1255", 3), null);
});

test("reads a percentage with its sign", () => {
  assert.equal(parsePercentage("25,6 %"), 25.6);
});

test("reads back every amount that the app displays", () => {
  const amounts = integer({ min: 0, max: 9_999_999_999 });
  const formatterNames = constantFrom("formatAmount", "formatAmountInput");
  assertProperty(
    property(amounts, constantFrom("fr", "en"), formatterNames, (amountCents, language, name) => {
      assert.equal(parseAmountCents(getFormatters(language)[name](amountCents)), amountCents);
    }),
  );
});
