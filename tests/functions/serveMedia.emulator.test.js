import assert from "node:assert/strict";
import { before, test } from "node:test";

import { inMemoryPersistence } from "firebase/auth";
import { deleteDoc, doc, setDoc } from "firebase/firestore/lite";

import { createEmulatorClients } from "../../dev/emulators.js";
import { parseMediaUrl } from "../../functions/domain/media.js";
import { createTestAccount } from "../support/accounts.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { BLUE_IMAGE, createJpegBytes, createPickedImage } from "../support/images.js";

const admin = createEmulatorClients({ isAdmin: true, persistence: inMemoryPersistence });

const ROW_BUILDERS_BY_TABLE = {
  documents: (logoUrl) => ({ status: "sent", snapshot: { template: { logoUrl } } }),
  templates: (logoUrl) => ({ logoUrl }),
  sopImages: (url) => ({ url }),
};

let context;

async function uploadImage(account) {
  const { localUri } = await createPickedImage(account);
  return { localUri, url: await account.services.mediaStore.put(localUri) };
}

async function getStatus(fileName, { method, token }) {
  const headers = token && { Authorization: `Bearer ${token}` };
  const address = `${context.services.functionsUrl}/serveMedia/${fileName}`;
  return (await fetch(address, { method, headers })).status;
}

before(async () => {
  context = await createTestAccount({ backend: createEmulatorBackend() });
});

for (const [table, buildRow] of Object.entries(ROW_BUILDERS_BY_TABLE)) {
  test(`refuses to remove an image that a row of ${table} uses`, async () => {
    const { url } = await uploadImage(context);
    await setDoc(doc(admin.firestore, "businesses", context.uid, table, "row"), buildRow(url));

    await assert.rejects(context.services.mediaStore.remove(url), { code: "imageInUse" });
  });
}

test("refuses to replace the bytes of a stored image", async () => {
  const { localUri } = await uploadImage(context);
  await context.services.mediaCache.write(localUri, BLUE_IMAGE.bytes);

  await assert.rejects(context.services.mediaStore.put(localUri), { code: "mediaNameTaken" });
});

test("serves an interrupted upload only once it is repeated", async () => {
  const { put, get } = context.services.mediaStore;
  const bytes = createJpegBytes(1_000_000);
  const { localUri } = await createPickedImage(context, { bytes });
  const url = await put(localUri);
  const lastChunkId = `${parseMediaUrl(url)}_1`;
  await deleteDoc(doc(admin.firestore, "businesses", context.uid, "media", lastChunkId));
  await assert.rejects(get(url), { code: "imageUnavailable" });

  await put(localUri);

  assert.equal(Buffer.compare(await get(url), bytes), 0);
});

test("answers 401 without a token", async () => {
  assert.equal(await getStatus("logo.png", {}), 401);
});

test("answers 401 to a malformed token", async () => {
  assert.equal(await getStatus("logo.png", { token: "malformed" }), 401);
});

test("answers 400 to an invalid file name", async () => {
  assert.equal(
    await getStatus("logo.txt", { token: await context.services.auth.getIdToken() }),
    400,
  );
});

test("answers 405 to POST", async () => {
  assert.equal(await getStatus("logo.png", { method: "POST" }), 405);
});

test("refuses an upload to an erased account", async () => {
  const account = await createTestAccount({ backend: createEmulatorBackend() });
  await setDoc(doc(admin.firestore, "erasedAccounts", account.uid), {});

  await assert.rejects(uploadImage(account), { code: "accountErased" });
});
