import assert from "node:assert/strict";
import { test } from "node:test";

import { defineCallable } from "../../functions/callable.js";

test("a handler's crash has another status than a lost connection", async () => {
  const callable = defineCallable(async () => {
    throw new TypeError("Injected handler failure");
  });

  await assert.rejects(callable.run({ auth: { uid: "user" } }), { code: "unknown" });
});
