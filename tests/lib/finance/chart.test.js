import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { calculateAxisScale } from "../../../lib/finance/chart.js";
import { assertProperty } from "../../support/properties.js";

test("the axis reaches any maximum in at most five sections", () =>
  assertProperty(
    fastCheck.property(fastCheck.nat(), (maxCents) => {
      const { stepEuros, sectionCount } = calculateAxisScale(maxCents / 100);

      assert.ok(sectionCount <= 5 && stepEuros * sectionCount >= maxCents / 100);
    }),
  ));
