import assert from "node:assert/strict";
import { test } from "node:test";

import { openStore } from "../../../lib/store/openStore.js";
import { createMemoryStorage } from "../../support/fakes/memoryStorage.js";
import { createIosStorage, STORAGE_FACTORIES } from "../../support/fakes/nativeStorage.js";

const uid = "user-1";
const SHARD_KEY = "alidade/v1/user-1/tasks/33";

const putTask = (store, id, title = "Relevé") =>
  store.commit((batch) => batch.put("tasks", { id, title }));

async function readTaskIds(storage) {
  const { tasks } = (await openStore({ storage, uid })).getState();
  return tasks.rows.map(({ id }) => id).sort();
}

for (const [platform, createStorage] of Object.entries(STORAGE_FACTORIES)) {
  test(`${platform}: 100 concurrent commits keep 100 rows`, async () => {
    const disk = new Map();
    const store = await openStore({ storage: createStorage(disk), uid });

    await Promise.all(Array.from({ length: 100 }, (_, index) => putTask(store, `task-${index}`)));

    assert.equal((await readTaskIds(createStorage(disk))).length, 100);
  });

  test(`${platform}: a full disk is reported and changes nothing`, async () => {
    const disk = new Map();
    let fault;
    const storage = createStorage(disk, { beforeStep: () => fault });
    const store = await openStore({ storage, uid });
    await putTask(store, "a");

    fault = "fail";
    await assert.rejects(putTask(store, "b"), { code: "storageWriteFailed" });
    fault = undefined;
    await putTask(store, "c");

    assert.equal(store.getState().tasks.get("b"), undefined);
    assert.deepEqual(await readTaskIds(createStorage(disk)), ["a", "c"]);
  });

  test(`${platform}: refuses a value that Android could not read back`, async () => {
    const storage = createStorage(new Map());
    const store = await openStore({ storage, uid });

    await assert.rejects(putTask(store, "a", "€".repeat(800_000)), {
      code: "storageValueTooLarge",
    });
    assert.deepEqual(await readTaskIds(storage), []);
  });
}

test("writes the documented format", async () => {
  const storage = createMemoryStorage();

  await putTask(await openStore({ storage, uid }), "a");

  assert.deepEqual(Object.fromEntries(storage.values), {
    [SHARD_KEY]: '{"version":1,"items":[{"id":"a","title":"Relevé"}]}'.padEnd(1025),
    "alidade/v1/user-1/shardCount": "1",
  });
});

test("does not read the rows of a uid with the same beginning", async () => {
  const storage = createMemoryStorage();

  await putTask(await openStore({ storage, uid: "user-10" }), "a");

  assert.deepEqual(await readTaskIds(storage), []);
});

for (const text of [
  "",
  "null",
  "[]",
  '{"version":1,"items":[{"id"',
  '{"version":1,"items":[null]}',
]) {
  test(`reports the shard '${text}' as corrupt`, async () => {
    const storage = createMemoryStorage(new Map([[SHARD_KEY, text]]));

    await assert.rejects(openStore({ storage, uid }), { code: "storageCorrupt" });
  });
}

async function failFirstRead() {
  const disk = new Map();
  await putTask(await openStore({ storage: createIosStorage(disk), uid }), "a");
  const storage = createIosStorage(disk, { isUnreadable: () => true });
  const [{ reason }] = await Promise.allSettled([openStore({ storage, uid })]);
  return { disk, storage, error: reason };
}

test("a failed read is not corruption, and a restart finds the rows", async () => {
  const { disk, error } = await failFirstRead();

  assert.equal(error.code, "storageReadFailed");
  assert.deepEqual(await readTaskIds(createIosStorage(disk)), ["a"]);
});

test("a shard that iOS dropped after a failed read is not an empty table", async () => {
  const { storage } = await failFirstRead();

  await assert.rejects(openStore({ storage, uid }), { code: "storageCorrupt" });
});

test("closing finishes queued commits and refuses later ones", async () => {
  const storage = createMemoryStorage();
  const store = await openStore({ storage, uid });

  await Promise.all([putTask(store, "a"), store.close()]);

  await assert.rejects(putTask(store, "b"), { code: "storeClosed" });
  assert.deepEqual(await readTaskIds(storage), ["a"]);
});
