import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { before, describe, test } from "node:test";

import { createMediaStore } from "../../services/mediaStore.js";
import { createCredentials } from "../support/accounts.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { createMemoryBackend } from "../support/fakes/memoryBackend.js";
import { createJpegBytes, RED_IMAGE } from "../support/images.js";
import { createTestServices } from "../support/testServices.js";

const BACKEND_FACTORIES = { fake: createMemoryBackend, production: createEmulatorBackend };

async function createUser(backend) {
  const services = createTestServices({ backend });
  const uid = await services.auth.signUp(createCredentials());

  async function writeFile(bytes) {
    const localUri = `${uid}/${randomUUID()}.jpg`;
    await services.mediaCache.write(localUri, bytes);
    return localUri;
  }

  const putBytes = async (bytes) => services.mediaStore.put(await writeFile(bytes));
  return { ...services.mediaStore, writeFile, putBytes };
}

for (const [name, createBackend] of Object.entries(BACKEND_FACTORIES)) {
  describe(`the ${name} MediaStore`, () => {
    let owner;
    let otherUser;

    before(async () => {
      const backend = createBackend();
      owner = await createUser(backend);
      otherUser = await createUser(backend);
    });

    test("returns the bytes of a PNG", async () => {
      assert.deepEqual(await owner.get(await owner.putBytes(RED_IMAGE.bytes)), RED_IMAGE.bytes);
    });

    test("returns the bytes of a JPEG of exactly 5 MB", async () => {
      const bytes = createJpegBytes(5_000_000);

      assert.equal(Buffer.compare(await owner.get(await owner.putBytes(bytes)), bytes), 0);
    });

    test("gives a repeated upload the same URL", async () => {
      const localUri = await owner.writeFile(RED_IMAGE.bytes);

      assert.equal(await owner.put(localUri), await owner.put(localUri));
    });

    test("refuses an image above 5 MB", async () => {
      await assert.rejects(owner.putBytes(createJpegBytes(5_000_001)), {
        code: "imageTooLarge",
        values: { max: 5 },
      });
    });

    for (const content of ["", "GIF89a", "<svg></svg>"]) {
      test(`refuses a file that contains "${content}"`, async () => {
        await assert.rejects(owner.putBytes(new TextEncoder().encode(content)), {
          code: "imageTypeUnsupported",
        });
      });
    }

    test("no longer serves a removed image", async () => {
      const url = await owner.putBytes(RED_IMAGE.bytes);
      await owner.remove(url);

      await assert.rejects(owner.get(url), { code: "imageUnavailable" });
    });

    test("accepts the removal of an absent image", async () => {
      await assert.doesNotReject(owner.remove("media:absent.png"));
    });

    test("does not serve an image to another user", async () => {
      await assert.rejects(otherUser.get(await owner.putBytes(RED_IMAGE.bytes)), {
        code: "imageUnavailable",
      });
    });

    test("keeps an image that another user removes", async () => {
      const url = await owner.putBytes(RED_IMAGE.bytes);
      await otherUser.remove(url);

      assert.deepEqual(await owner.get(url), RED_IMAGE.bytes);
    });
  });
}

describe("the production adapter, with fetch mocked", () => {
  const mediaStore = createMediaStore({
    auth: { getIdToken: async () => "token" },
    functionsUrl: "https://functions.invalid",
  });

  for (const url of ["https://other.invalid/logo.png", "media:../logo.png"]) {
    test(`sends no request for ${url}`, async ({ mock }) => {
      const fetchMock = mock.method(globalThis, "fetch", async () => new Response());

      await assert.rejects(mediaStore.get(url), { code: "imageUnavailable" });
      assert.equal(fetchMock.mock.callCount(), 0);
    });
  }

  test("reports a network failure as a connection error", async ({ mock }) => {
    mock.method(globalThis, "fetch", () => Promise.reject(new TypeError("fetch failed")));

    await assert.rejects(mediaStore.get("media:logo.png"), { code: "unreachable" });
  });

  test("reports a gateway's error page as a server error", async ({ mock }) => {
    mock.method(globalThis, "fetch", async () => new Response("Bad gateway", { status: 502 }));

    await assert.rejects(mediaStore.get("media:logo.png"), { code: "serverError" });
  });
});
