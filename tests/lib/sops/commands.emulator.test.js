import assert from "node:assert/strict";
import { test } from "node:test";

import { deleteSop, duplicateSop } from "../../../lib/sops/commands.js";
import {
  deleteSopImage,
  moveSopImage,
  setSopImageCaption,
} from "../../../lib/sops/imageCommands.js";
import { synchronizeNow } from "../../../lib/sync/commands.js";
import { createTestAccount, listRows } from "../../support/accounts.js";
import { createEmulatorBackend } from "../../support/emulatorBackend.js";
import { BLUE_IMAGE, RED_IMAGE } from "../../support/images.js";
import { buildStep, createSop } from "../../support/sops.js";

test("the server accepts the rows and media requests of every SOP command", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const sop = await createSop(context, {
    steps: [buildStep("Poser", "<ul><li><b><i>Cible</i></b> au sol</li></ul>")],
    images: [RED_IMAGE, BLUE_IMAGE],
  });
  const imageId = sop.images[0].id;
  const commands = [
    () => setSopImageCaption(context, { imageId, caption: "Cible" }),
    () => moveSopImage(context, { imageId, toIndex: 1 }),
    () => deleteSopImage(context, imageId),
    () => duplicateSop(context, { sopId: sop.id, title: "Copie" }),
    () => deleteSop(context, sop.id),
  ];

  for (const runCommand of commands) {
    await runCommand();
    await synchronizeNow(context);

    assert.deepEqual([...listRows(context, "syncOps"), ...listRows(context, "mediaFiles")], []);
  }
});
