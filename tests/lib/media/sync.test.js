import assert from "node:assert/strict";
import { test } from "node:test";

import { closeAccount, openAccount } from "../../../lib/account/openAccount.js";
import { ServiceError } from "../../../lib/errors.js";
import { attachImage } from "../../../lib/media/commands.js";
import { readImageBytes } from "../../../lib/media/images.js";
import { selectFailedUploads, selectUploadCounts } from "../../../lib/media/selectors.js";
import { syncMedia } from "../../../lib/media/sync.js";
import { deleteSop, duplicateSop } from "../../../lib/sops/commands.js";
import { selectSopImages, selectSopImageSource } from "../../../lib/sops/selectors.js";
import { runTransaction } from "../../../lib/store/transaction.js";
import { createBackoff } from "../../../lib/sync/backoff.js";
import { synchronizeNow } from "../../../lib/sync/commands.js";
import { createTestAccount, openSecondPhone, synchronizeAll } from "../../support/accounts.js";
import {
  BLUE_IMAGE,
  countServerImages,
  createPickedImage,
  RED_IMAGE,
} from "../../support/images.js";
import { createSop } from "../../support/sops.js";

async function createPhoneWithImage() {
  const context = await createTestAccount();
  return { context, sop: await createSop(context, { images: [RED_IMAGE] }) };
}

async function readFirstImage(context, sop) {
  const state = context.store.getState();
  const source = selectSopImageSource(state, selectSopImages(state, sop.id)[0].id);
  return (await readImageBytes(context, source)).bytes;
}

function getCounts(context) {
  return selectUploadCounts(context.store.getState());
}

/** Runs `action` once the next upload has reached the server, before its answer arrives. */
function interceptUpload({ services: { mediaStore } }, action) {
  const { put } = mediaStore;
  mediaStore.put = async (localUri) => {
    mediaStore.put = put;
    const url = await put(localUri);
    await action();
    return url;
  };
}

test("an image is readable offline before its upload", async () => {
  const { context, sop } = await createPhoneWithImage();
  context.services.network.setOnline(false);

  assert.deepEqual(await readFirstImage(context, sop), RED_IMAGE.bytes);
});

test("an image reaches a second phone through a slow store", async () => {
  const { context, sop } = await createPhoneWithImage();
  context.services.mediaStore.setDelay(20);
  await synchronizeNow(context);

  assert.deepEqual(await readFirstImage(await openSecondPhone(context), sop), RED_IMAGE.bytes);
});

test("a connection error leaves an upload pending, not failed", async () => {
  const { context } = await createPhoneWithImage();
  context.services.mediaStore.setError(new ServiceError("timeout"));

  await assert.rejects(synchronizeNow(context), { code: "timeout" });
  assert.deepEqual(getCounts(context), { pendingCount: 1, failedCount: 0 });
});

test("a failed upload waits for its backoff", async () => {
  const { context } = await createPhoneWithImage();
  const backoff = createBackoff(context.services);
  context.services.mediaStore.setError(new ServiceError("serverError"));
  await syncMedia(context, backoff);
  await syncMedia(context, backoff);

  assert.equal(selectFailedUploads(context.store.getState())[0].attempts, 1);
});

test("a failed upload succeeds after a restart", async () => {
  const { context, sop } = await createPhoneWithImage();
  context.services.mediaStore.setError(new Error("The store is down"));
  await synchronizeNow(context);
  assert.deepEqual(getCounts(context), { pendingCount: 0, failedCount: 1 });
  await closeAccount(context);

  context.services.mediaStore.setError(null);
  await (await openAccount(context.services, context.uid)).sync.synchronize();

  assert.deepEqual(await readFirstImage(await openSecondPhone(context), sop), RED_IMAGE.bytes);
});

test("an upload whose answer is lost stores one copy", async () => {
  const { context } = await createPhoneWithImage();
  interceptUpload(context, () => Promise.reject(new ServiceError("timeout")));
  await context.sync.synchronize();
  await synchronizeNow(context);

  assert.equal(countServerImages(context), 1);
});

test("an image deleted during its upload is removed from the server", async () => {
  const { context, sop } = await createPhoneWithImage();
  interceptUpload(context, () => deleteSop(context, sop.id));
  await synchronizeAll(context);

  assert.equal(countServerImages(context), 0);
});

test("a replaced image is removed once its replacement is uploaded", async () => {
  const { context, sop } = await createPhoneWithImage();
  await synchronizeNow(context);
  const { localUri } = await createPickedImage(context, BLUE_IMAGE);
  await runTransaction(context, (transaction) =>
    attachImage(transaction, {
      table: "sopImages",
      rowId: sop.images[0].id,
      field: "url",
      localUri,
    }),
  );
  await synchronizeAll(context);

  assert.equal(countServerImages(context), 1);
  assert.deepEqual(await readFirstImage(await openSecondPhone(context), sop), BLUE_IMAGE.bytes);
});

test("deleting an SOP removes its images from the server and the phone", async () => {
  const { context, sop } = await createPhoneWithImage();
  await synchronizeNow(context);
  await deleteSop(context, sop.id);
  await synchronizeNow(context);

  assert.equal(countServerImages(context), 0);
  assert.deepEqual(await context.services.mediaCache.list(context.uid), []);
});

for (const isUploaded of [true, false]) {
  test(`a duplicate made ${isUploaded ? "after" : "before"} the upload outlives its original`, async () => {
    const { context, sop } = await createPhoneWithImage();
    if (isUploaded) await synchronizeNow(context);
    const copy = await duplicateSop(context, { sopId: sop.id, title: "Copie" });
    await deleteSop(context, sop.id);
    await synchronizeAll(context);

    assert.deepEqual(await readFirstImage(await openSecondPhone(context), copy), RED_IMAGE.bytes);
  });
}

test("a duplicate made offline restores the image that another phone removed", async () => {
  const { context, sop } = await createPhoneWithImage();
  await synchronizeNow(context);
  const secondPhone = await openSecondPhone(context);
  const copy = await duplicateSop(context, { sopId: sop.id, title: "Copie" });
  await deleteSop(secondPhone, sop.id);
  await synchronizeAll(secondPhone, context);

  assert.deepEqual(await readFirstImage(secondPhone, copy), RED_IMAGE.bytes);
});

test("an upload whose file is missing fails with its cause", async () => {
  const { context } = await createPhoneWithImage();
  await context.services.mediaCache.clear(context.uid);
  await synchronizeNow(context);

  assert.equal(selectFailedUploads(context.store.getState())[0].errorCode, "imageFileMissing");
});
