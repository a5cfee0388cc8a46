import { test } from "node:test";

import fastCheck from "fast-check";

import { createEmulatorBackend } from "../../support/emulatorBackend.js";
import { assertProperty } from "../../support/properties.js";
import { historyArbitrary } from "../../support/twoPhoneActions.js";
import { checkHistory } from "../../support/twoPhoneHistory.js";

test("two phones converge and keep each payment once under the real rules", () =>
  assertProperty(
    fastCheck.asyncProperty(historyArbitrary, (history) =>
      checkHistory(createEmulatorBackend(), history),
    ),
    4,
  ));
