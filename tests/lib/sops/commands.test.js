import assert from "node:assert/strict";
import { test } from "node:test";

import { ServiceError } from "../../../lib/errors.js";
import { duplicateSop } from "../../../lib/sops/commands.js";
import { createEditorSession } from "../../../lib/sops/editorSession.js";
import { addSopImages, moveSopImage, setSopImageCaption } from "../../../lib/sops/imageCommands.js";
import { searchSops, selectSopImages, selectSops } from "../../../lib/sops/selectors.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
} from "../../support/accounts.js";
import { createPickedImage, RED_IMAGE } from "../../support/images.js";
import { buildStep, createSop } from "../../support/sops.js";

async function addImage(context, sop) {
  const images = [await createPickedImage(context)];
  return (await addSopImages(context, { sopId: sop.id, images }))[0];
}

/** Returns two phones and an SOP whose second image has a row on both and a file on the first. */
async function createPendingUpload() {
  const firstPhone = await createTestAccount();
  const sop = await createSop(firstPhone, { images: [RED_IMAGE] });
  await synchronizeAll(firstPhone);
  firstPhone.services.mediaStore.setError(new ServiceError("serverError"));
  const pendingImage = await addImage(firstPhone, sop);
  await synchronizeAll(firstPhone);
  firstPhone.services.mediaStore.setError(null);
  return { firstPhone, secondPhone: await openSecondPhone(firstPhone), sop, pendingImage };
}

test("finds an SOP by the text of a step, without accents", async () => {
  const context = await createTestAccount();
  await createSop(context, { title: "Archivage" });
  await createSop(context, { title: "Vol", steps: [buildStep("", "<p>La <b>mé</b>téo</p>")] });

  const matches = searchSops(selectSops(context.store.getState()), "METEO vol");

  assert.deepEqual(
    matches.map(({ title }) => title),
    ["Vol"],
  );
});

test("moves an image to another index", async () => {
  const context = await createTestAccount();
  const sop = await createSop(context, { images: Array(3).fill(RED_IMAGE) });
  const [first, second, third] = sop.images.map(({ id }) => id);
  await moveSopImage(context, { imageId: third, toIndex: 0 });

  const imageIds = selectSopImages(context.store.getState(), sop.id).map(({ id }) => id);

  assert.deepEqual(imageIds, [third, first, second]);
});

test("refuses the 51st image", async () => {
  const context = await createTestAccount();
  const sop = await createSop(context, { images: Array(50).fill(RED_IMAGE) });

  await assert.rejects(addImage(context, sop), { code: "sopImageLimit", values: { max: 50 } });
});

test("refuses the 101st step", async () => {
  const context = await createTestAccount();
  const sop = await createSop(context, { steps: Array.from({ length: 100 }, () => buildStep("")) });

  assert.throws(createEditorSession(context, sop.id).addStep, { code: "sopStepLimit" });
});

test("refuses a title above 200 characters", async () => {
  await assert.rejects(createSop(await createTestAccount(), { title: "a".repeat(201) }), {
    code: "sopTitleTooLong",
  });
});

test("a duplicate keeps the original title when its own would be too long", async () => {
  const context = await createTestAccount();
  const sop = await createSop(context, { title: "a".repeat(200) });

  const copy = await duplicateSop(context, { sopId: sop.id, title: `${sop.title} (copie)` });

  assert.equal(copy.title, sop.title);
});

test("refuses to caption an image that another phone has not uploaded", async () => {
  const { secondPhone, pendingImage } = await createPendingUpload();

  await assert.rejects(
    setSopImageCaption(secondPhone, { imageId: pendingImage.id, caption: "A" }),
    { code: "sopImageNotUploaded" },
  );
});

test("a later reorder on another phone keeps the URL of an image uploaded meanwhile", async () => {
  const { firstPhone, secondPhone, sop } = await createPendingUpload();
  await synchronizeAll(firstPhone);
  secondPhone.services.clock.advance(60_000);
  await moveSopImage(secondPhone, { imageId: sop.images[0].id, toIndex: 1 });
  await synchronizeAll(secondPhone, firstPhone);

  assert.equal(listRows(firstPhone, "sopImages").filter(({ url }) => url).length, 2);
});
