import assert from "node:assert/strict";
import { test } from "node:test";

import {
  createEraseAccountHandler,
  createFinishErasuresHandler,
  writeErasureMarker,
} from "../../functions/eraseAccount.js";
import { replayAuditEvents } from "../../functions/maintenance/replayAuditEvents.js";
import { finishAccountDeletion, requestAccountDeletion } from "../../lib/account/deletion.js";
import { createTestAccount, openSecondPhone } from "../support/accounts.js";
import { createSentInvoice, payInvoice } from "../support/billing.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import {
  adminAuth,
  adminFirestore,
  createServerDependencies,
} from "../support/serverDependencies.js";
import { listAccountKeys, putTask } from "../support/sync.js";

const INTACT = { hasRows: true, hasUser: true };
const ERASED = { hasRows: false, hasUser: false };

const createAccount = () => createTestAccount({ backend: createEmulatorBackend() });

async function readServerState({ uid }) {
  const business = adminFirestore.doc(`businesses/${uid}`);
  return {
    hasRows: (await business.get()).exists || (await business.listCollections()).length > 0,
    hasUser: (await adminAuth.getUsers([{ uid }])).users.length > 0,
  };
}

function eraseWithOldSignIn({ uid }) {
  const auth = { uid, token: { auth_time: Date.now() / 1000 - 301 } };
  return createEraseAccountHandler(createServerDependencies())({ auth, data: { uid } });
}

test("erases the rows, images and user of one account", async () => {
  const [context, otherAccount] = [await createAccount(), await createAccount()];
  await payInvoice(context, await createSentInvoice(context), 50000);
  await context.sync.push();
  await adminFirestore.doc(`businesses/${context.uid}/media/logo_0`).set({ bytes: Buffer.of(1) });

  await requestAccountDeletion(context, context.credentials);
  await finishAccountDeletion(context);

  assert.deepEqual(await readServerState(context), ERASED);
  assert.deepEqual(await readServerState(otherAccount), INTACT);
});

test("a wrong password erases nothing", async () => {
  const context = await createAccount();

  await assert.rejects(requestAccountDeletion(context, { password: "incorrect" }), {
    code: "wrongCredentials",
  });
  assert.deepEqual(await readServerState(context), INTACT);
});

test("a call meant for another account erases nothing", async () => {
  const context = await createAccount();

  await assert.rejects(context.services.callables.call("eraseAccount", { uid: "previous-user" }));
  assert.deepEqual(await readServerState(context), INTACT);
});

test("an old sign-in cannot start an erasure", async () => {
  const context = await createAccount();

  await assert.rejects(eraseWithOldSignIn(context), { code: "recentSignInRequired" });
  assert.deepEqual(await readServerState(context), INTACT);
});

test("an old sign-in finishes an interrupted erasure", async () => {
  const context = await createAccount();
  await writeErasureMarker(adminFirestore, context.uid);

  await eraseWithOldSignIn(context);

  assert.deepEqual(await readServerState(context), ERASED);
});

test("the schedule finishes an erasure that no phone resumes", async () => {
  const context = await createAccount();
  await writeErasureMarker(adminFirestore, context.uid);

  await createFinishErasuresHandler(createServerDependencies())();

  assert.deepEqual(await readServerState(context), ERASED);
});

test("another phone writes nothing back, and removes its own copy", async () => {
  const context = await createAccount();
  const otherPhone = await openSecondPhone(context);
  await putTask(otherPhone, "unsent");
  await requestAccountDeletion(context, context.credentials);
  await finishAccountDeletion(context);

  await otherPhone.sync.synchronize();
  assert.equal(otherPhone.sync.status.getState().isAccountErased, true);
  assert.deepEqual(await readServerState(context), ERASED);

  await finishAccountDeletion(otherPhone);
  assert.deepEqual(await listAccountKeys(otherPhone), []);
  await assert.rejects(otherPhone.services.auth.getIdToken(), { code: "signInRequired" });
});

test("an erased account cannot issue", async () => {
  const { services, uid } = await createAccount();
  await writeErasureMarker(adminFirestore, uid);

  await assert.rejects(services.callables.call("issueNumber", { draft: { id: "draft" } }), {
    code: "accountErased",
  });
});

test("a restore from an older backup does not revive an erased account", async () => {
  const context = await createAccount();

  await replayAuditEvents(adminFirestore, [{ event: "accountErased", uid: context.uid }]);

  assert.equal((await readServerState(context)).hasRows, false);
  assert.equal(await context.services.remoteDatabase.isAccountErased(context.uid), true);
});
