import assert from "node:assert/strict";
import { test } from "node:test";

import { saveSop } from "../../../lib/sops/commands.js";
import { addSopImages } from "../../../lib/sops/imageCommands.js";
import { saveTemplate } from "../../../lib/templates/commands.js";
import { createTestAccount, synchronizeAll } from "../../support/accounts.js";
import { createSentInvoice } from "../../support/billing.js";
import { readExport } from "../../support/dataExport.js";
import { BLUE_IMAGE, createPickedImage, RED_IMAGE } from "../../support/images.js";

/** Returns the image row of a new SOP that has one photo. */
async function createSopImage(context, image) {
  const sop = await saveSop(context, { title: "Levé GPS", body: { steps: [] } });
  const images = [await createPickedImage(context, image)];
  return (await addSopImages(context, { sopId: sop.id, images }))[0];
}

function listImages({ listPaths, bytesByPath }) {
  return listPaths(/^images/).map((path) => [path, [...bytesByPath[path]]]);
}

test("holds photos that are not uploaded yet, also from two SOPs with one title", async () => {
  const context = await createTestAccount();
  context.services.network.setOnline(false);
  await createSopImage(context, RED_IMAGE);
  await createSopImage(context, RED_IMAGE);

  assert.deepEqual(listImages(await readExport(context)), [
    ["images/0001 Photo 1 Levé GPS.png", [...RED_IMAGE.bytes]],
    ["images/0002 Photo 1 Levé GPS.png", [...RED_IMAGE.bytes]],
  ]);
});

test("the manifest links an image to its row", async () => {
  const context = await createTestAccount();
  const { id: rowId } = await createSopImage(context, RED_IMAGE);

  assert.deepEqual((await readExport(context)).readJson("manifest.json").images, [
    { table: "sopImages", rowId, url: null, path: "images/0001 Photo 1 Levé GPS.png" },
  ]);
});

test("holds a replaced logo that an issued invoice still prints", async () => {
  const context = await createTestAccount();
  const { id } = await saveTemplate(context, {
    name: "Sobre",
    logo: await createPickedImage(context, RED_IMAGE),
  });
  await synchronizeAll(context);
  await createSentInvoice(context);
  await saveTemplate(context, { id, logo: await createPickedImage(context, BLUE_IMAGE) });

  assert.deepEqual(listImages(await readExport(context)), [
    ["images/0001 Logo Sobre.png", [...BLUE_IMAGE.bytes]],
    ["images/0002 Logo F-2027-0001.png", [...RED_IMAGE.bytes]],
  ]);
});

test("names an image that is neither cached nor reachable", async () => {
  const context = await createTestAccount();
  await createSopImage(context, RED_IMAGE);
  await synchronizeAll(context);
  await context.services.mediaCache.clear(context.uid);
  context.services.network.setOnline(false);

  const { missingFiles, readText } = await readExport(context);

  assert.deepEqual(
    missingFiles.map(({ name, error }) => [name, error.code]),
    [["Photo 1 Levé GPS", "imageUnavailable"]],
  );
  assert.match(readText("README.txt"), /1 file is missing from this export.\n- Photo 1 Levé GPS: /);
});

test("names a photo that another phone has not uploaded", async () => {
  const context = await createTestAccount();
  const image = await createSopImage(context, RED_IMAGE);
  await context.store.commit((batch) =>
    batch.put("sopImages", { ...image, id: "pulled", position: 1 }),
  );

  assert.deepEqual((await readExport(context)).readJson("manifest.json").missingFiles, [
    { name: "Photo 2 Levé GPS", errorCode: "imageUnavailable" },
  ]);
});
