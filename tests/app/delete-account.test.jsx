import { createTestAccount } from "../support/accounts.js";
import { createClient } from "../support/billing.js";
import { createPickedImage } from "../support/images.js";
import { expectText, fillFields, launchApp, renderApp, tapControl } from "../support/screens.jsx";
import { injectFault, listAccountKeys } from "../support/sync.js";

async function openDeletion() {
  const context = await createTestAccount();
  await launchApp(context);
  await tapControl("Settings");
  await tapControl(/^Delete account/);
  return context;
}

async function submitDeletion(word, password) {
  await fillFields({ "Type DELETE to confirm": word, Password: password });
  await tapControl("Delete permanently");
}

async function expectErased(context) {
  const { auth, backend, mediaCache } = context.services;
  await expectText("Your account and its data have been deleted.");
  expect(await listAccountKeys(context)).toEqual([]);
  expect(await mediaCache.list(context.uid)).toEqual([]);
  expect(backend.database.listRows(context.uid, "business")).toEqual([]);
  await expect(auth.signIn(context.credentials)).rejects.toThrow("wrongCredentials");
}

function expectIntact({ services, uid }) {
  expect(services.backend.database.listRows(uid, "business")).toHaveLength(1);
}

test("deletes the account after the typed word and the password", async () => {
  const context = await openDeletion();
  await createPickedImage(context);
  await expectText(/for ten years/);

  await submitDeletion("delete ", context.credentials.password);

  await expectErased(context);
});

test.each(["", "DELET"])("refuses the confirmation '%s'", async (word) => {
  const context = await openDeletion();

  await submitDeletion(word, context.credentials.password);

  await expectText("Type the word DELETE.");
  expectIntact(context);
});

test("refuses a wrong password", async () => {
  const context = await openDeletion();

  await submitDeletion("DELETE", "incorrect");

  await expectText("Wrong e-mail or password.");
  expectIntact(context);
});

test("keeps everything when the request does not reach the server", async () => {
  const context = await openDeletion();
  injectFault(context.services.callables, "call", { code: "timeout" });

  await submitDeletion("DELETE", context.credentials.password);

  await expectText(/^The server did not answer/);
  expectIntact(context);
});

test("finishes a deletion whose replies were lost", async () => {
  const context = await openDeletion();
  const fault = { code: "timeout", isReplyLost: true };
  const removeFault = injectFault(context.services.callables, "call", fault);

  await submitDeletion("DELETE", context.credentials.password);
  await expectText("The deletion is not finished");
  removeFault();
  await tapControl("Try again");

  await expectErased(context);
});

test("an interrupted deletion leaves no widget content", async () => {
  const { services, credentials } = await openDeletion();
  injectFault(services.callables, "call", { code: "timeout", isReplyLost: true });

  await submitDeletion("DELETE", credentials.password);

  await expectText("The deletion is not finished");
  expect(services.widgets.getTimeline()).toBeNull();
});

test("finishes at start-up a deletion begun elsewhere, unsent changes included", async () => {
  const context = await createTestAccount();
  await createClient(context);
  context.services.backend.database.eraseAccount(context.uid);

  renderApp(context.services);

  await expectErased(context);
});
