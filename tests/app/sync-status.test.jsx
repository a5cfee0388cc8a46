import { saveDraft } from "../../lib/documents/drafts.js";
import { createTestAccount } from "../support/accounts.js";
import { createClient, createDraft } from "../support/billing.js";
import { expectLabel, expectText, launchApp, tapControl } from "../support/screens.jsx";
import { injectFault } from "../support/sync.js";

test("names a refused change and sends it on retry", async () => {
  const context = await createTestAccount();
  await createClient(context);
  const removeFault = injectFault(context.services.remoteDatabase, "writeRows", {
    code: "permissionDenied",
  });
  await launchApp(context);

  await tapControl("Sync: 1 failed");
  await expectText("Contact · Atelier Berthaud");
  await expectText("The server refused this operation.");
  removeFault();
  await tapControl("Retry now");

  await expectText("Everything is backed up");
});

test("lists uploads and the last sync while offline", async () => {
  const context = await createTestAccount();
  const upload = {
    op: "upload",
    table: "sopImages",
    rowId: "image",
    localUri: `${context.uid}/a.jpg`,
  };
  await context.store.commit((batch) => {
    batch.put("mediaFiles", { ...upload, id: "pending", attempts: 0 });
    batch.put("mediaFiles", { ...upload, id: "failed", attempts: 2, errorCode: "serverError" });
  });
  context.services.network.setOnline(false);
  await launchApp(context);

  await tapControl("Sync: 1 pending, 1 failed");

  await expectLabel("Of which images, 1");
  await expectLabel(/^Last sync, \d Jan, \d\d:\d\d$/);
  await expectText(/^Image not sent\. The server ran into a problem/);
});

test("does not claim to be up to date after a failed pull", async () => {
  const context = await createTestAccount();
  injectFault(context.services.remoteDatabase, "listChanges", { code: "timeout" });
  await launchApp(context);

  await tapControl("Sync: Not synced");

  await expectText(/The server is taking too long/);
});

test("a notice names the draft that the server refused", async () => {
  const context = await createTestAccount();
  const draft = await createDraft(context, "invoice");
  await saveDraft(context, { id: draft.id, notes: "Changed" });
  await context.store.commit((batch) => batch.put("pendingIssues", draft));

  await launchApp(context);

  await expectText(/^Could not be issued: Invoice · Atelier Berthaud · €1,450\.00\./);
});
