import assert from "node:assert/strict";
import { test } from "node:test";

import { dequal } from "dequal";

import { openStore } from "../../../lib/store/openStore.js";
import { createFaultInjector, STORAGE_FACTORIES } from "../../support/fakes/nativeStorage.js";

const uid = "user-1";
const TABLES = ["contacts", "payments", "ledgerEntries", "syncOps"];
const LONG_TEXT = "é".repeat(3000);

// Each commit maps "table/id" to a text, or to null for a delete. Together they create, grow,
// shrink and empty shards.
const COMMITS = [
  { "contacts/a": LONG_TEXT, "syncOps/a": LONG_TEXT },
  { "payments/p": "500", "ledgerEntries/p": "500", "syncOps/p": "500" },
  { "contacts/a": "short", "syncOps/a": "short", "contacts/b": "new" },
  { "syncOps/a": null, "syncOps/p": null },
  { "contacts/a": null, "contacts/b": LONG_TEXT, "payments/q": "300" },
];

function writeCommit(batch, commit) {
  for (const [path, text] of Object.entries(commit)) {
    const [table, id] = path.split("/");
    if (text) batch.put(table, { id, text });
    else batch.delete(table, id);
  }
}

function applyCommit(content, commit) {
  return Object.fromEntries(Object.entries({ ...content, ...commit }).filter(([, text]) => text));
}

async function readContent(storage) {
  const state = (await openStore({ storage, uid })).getState();
  return Object.fromEntries(
    TABLES.flatMap((table) => state[table].rows.map(({ id, text }) => [`${table}/${id}`, text])),
  );
}

/** Runs `COMMITS` on `disk`, then checks what a restart reads. Returns whether the kill came. */
async function checkRun(createStorage, disk, { failStep, killStep }) {
  const injector = createFaultInjector({ [failStep]: "fail", [killStep]: "kill" });
  const isKilled = () => injector.getStepCount() > killStep;
  let allowedContents = [await readContent(createStorage(disk))];
  const store = await openStore({ storage: createStorage(disk, injector), uid });
  for (const commit of COMMITS) {
    if (isKilled()) break;
    const nextContent = applyCommit(allowedContents[0], commit);
    const [result] = await Promise.allSettled([
      store.commit((batch) => writeCommit(batch, commit)),
    ]);
    if (result.status === "fulfilled") allowedContents = [nextContent];
    else if (isKilled()) allowedContents.push(nextContent);
  }
  const content = await readContent(createStorage(disk));
  assert.ok(
    allowedContents.some((allowedContent) => dequal(allowedContent, content)),
    `failStep ${failStep}, killStep ${killStep}: found ${Object.keys(content)}`,
  );
  return isKilled();
}

/** Checks a kill before each step in turn. Returns the disk that each kill left. */
async function checkEveryKill(createStorage, { initialDisk, failStep } = {}) {
  const disks = [];
  for (let killStep = 0; ; killStep += 1) {
    const disk = new Map(initialDisk);
    if (!(await checkRun(createStorage, disk, { failStep, killStep }))) return disks;
    disks.push(disk);
  }
}

for (const [platform, createStorage] of Object.entries(STORAGE_FACTORIES)) {
  test(`${platform}: a commit is whole or absent after a kill at any step`, async () => {
    const disks = await checkEveryKill(createStorage);

    assert.ok(disks.length >= 3 * COMMITS.length);
  });

  test(`${platform}: a second kill during recovery loses nothing`, async () => {
    for (const initialDisk of await checkEveryKill(createStorage)) {
      await checkEveryKill(createStorage, { initialDisk });
    }
  });

  test(`${platform}: a failed write followed by a kill keeps only reported commits`, async () => {
    for (const failStep of (await checkEveryKill(createStorage)).keys()) {
      await checkEveryKill(createStorage, { failStep });
    }
  });
}
