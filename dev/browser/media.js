import { getMimeType } from "../../functions/domain/media.js";
import { fitSize } from "../../lib/media/imageSize.js";

function openCache() {
  return caches.open("media");
}

async function readBlob(localUri) {
  return (await caches.match(`/${localUri}`)).blob();
}

async function readDataUri(localUri) {
  const reader = new FileReader();
  reader.readAsDataURL(await readBlob(localUri));
  await new Promise((onload, onerror) => Object.assign(reader, { onload, onerror }));
  return reader.result;
}

function selectFiles(limit) {
  return new Promise((resolve) => {
    Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
      multiple: limit > 1,
      onchange: ({ target }) => resolve([...target.files]),
      oncancel: () => resolve([]),
    }).click();
  });
}

async function shrinkFile(file, { maxSizePx, keepsTransparency }) {
  const bitmap = await createImageBitmap(file);
  const { width, height } = fitSize(bitmap, maxSizePx, maxSizePx);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d").drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: keepsTransparency ? "image/png" : "image/jpeg" });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}

const mediaCache = {
  has: async (localUri) => Boolean(await caches.match(`/${localUri}`)),
  readBytes: async (localUri) => new Uint8Array(await (await readBlob(localUri)).arrayBuffer()),
  readBase64: async (localUri) => (await readDataUri(localUri)).split(",")[1],
  resolveUri: readDataUri,
  async write(localUri, bytes) {
    const headers = { "Content-Type": getMimeType(localUri) };
    await (await openCache()).put(`/${localUri}`, new Response(bytes, { headers }));
  },
  remove: async (localUri) => void (await (await openCache()).delete(`/${localUri}`)),
  async list(uid) {
    const requests = await (await openCache()).keys();
    const localUris = requests.map(({ url }) => new URL(url).pathname.slice(1));
    return localUris.filter((localUri) => localUri.startsWith(`${uid}/`));
  },
  async clear(uid) {
    await Promise.all((await mediaCache.list(uid)).map(mediaCache.remove));
  },
};

const imagePicker = {
  requestAccess: async () => true,
  recoverImages: async () => [],
  pick: async (options) =>
    Promise.all((await selectFiles(options.limit)).map((file) => shrinkFile(file, options))),
};

export const mediaServices = { imagePicker, mediaCache };
