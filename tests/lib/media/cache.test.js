import assert from "node:assert/strict";
import { test } from "node:test";

import { openAccount } from "../../../lib/account/openAccount.js";
import { refreshImageCache } from "../../../lib/media/cache.js";
import { readImageBytes } from "../../../lib/media/images.js";
import { deleteSop } from "../../../lib/sops/commands.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
} from "../../support/accounts.js";
import { createPickedImage, RED_IMAGE } from "../../support/images.js";
import { createSop } from "../../support/sops.js";

function listFiles({ services, uid }) {
  return services.mediaCache.list(uid);
}

async function createTwoPhones() {
  const firstPhone = await createTestAccount();
  const sop = await createSop(firstPhone, { images: [RED_IMAGE] });
  await synchronizeAll(firstPhone);
  return { firstPhone, secondPhone: await openSecondPhone(firstPhone), sop };
}

test("a pulled image is readable offline once the cache is refreshed", async () => {
  const { secondPhone } = await createTwoPhones();
  await refreshImageCache(secondPhone);
  secondPhone.services.network.setOnline(false);
  const [{ url }] = listRows(secondPhone, "sopImages");

  assert.deepEqual(await readImageBytes(secondPhone, { url }), {
    bytes: RED_IMAGE.bytes,
    mimeType: "image/png",
  });
});

test("an image deleted on another phone leaves the cache", async () => {
  const { firstPhone, secondPhone, sop } = await createTwoPhones();
  await refreshImageCache(secondPhone);
  await deleteSop(firstPhone, sop.id);
  await synchronizeAll(firstPhone, secondPhone);
  await refreshImageCache(secondPhone);

  assert.deepEqual(await listFiles(secondPhone), []);
});

test("a picked image that is not attached yet stays in the cache", async () => {
  const context = await createTestAccount();
  const { localUri } = await createPickedImage(context);
  await refreshImageCache(context);

  assert.deepEqual(await listFiles(context), [localUri]);
});

test("after a restart, only the picked images that await upload stay in the cache", async () => {
  const context = await createTestAccount();
  await createPickedImage(context);
  await createSop(context, { images: [RED_IMAGE] });
  await refreshImageCache(await openAccount(context.services, context.uid));

  assert.deepEqual(await listFiles(context), [listRows(context, "mediaFiles")[0].localUri]);
});
