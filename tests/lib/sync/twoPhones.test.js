import { test } from "node:test";

import fastCheck from "fast-check";

import { createMemoryBackend } from "../../support/fakes/memoryBackend.js";
import { assertProperty } from "../../support/properties.js";
import { historyArbitrary } from "../../support/twoPhoneActions.js";
import { checkHistory } from "../../support/twoPhoneHistory.js";

test("two phones converge and keep each payment once", () =>
  assertProperty(
    fastCheck.asyncProperty(historyArbitrary, (history) =>
      checkHistory(createMemoryBackend(), history),
    ),
    300,
  ));
