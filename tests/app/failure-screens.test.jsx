import { screen } from "@testing-library/react-native";

import { enableLock } from "../../lib/lock/commands.js";
import { createTestAccount, listRows, openSecondPhone } from "../support/accounts.js";
import { createClient } from "../support/billing.js";
import { expectText, renderApp, tapControl } from "../support/screens.jsx";
import { corruptShard, injectFault } from "../support/sync.js";

async function confirmRestore() {
  await tapControl("Restore from the server");
  await tapControl("Restore");
}

test("restores corrupt data from the server and sends the unsent changes", async () => {
  const context = await createTestAccount();
  await createClient(context);
  await corruptShard(context, "business", context.uid);
  renderApp(context.services);

  await expectText(/Some of the data on this phone cannot be read/);
  await confirmRestore();

  await expectText("Up to date");
  expect(listRows(await openSecondPhone(context), "contacts")).toHaveLength(1);
});

test("a restore leads to the lock, not to the data", async () => {
  const context = await createTestAccount();
  await enableLock(context, {});
  await corruptShard(context, "business", context.uid);
  context.services.biometrics.queuedOutcomes.push(false);
  renderApp(context.services);

  await confirmRestore();

  await expectText("Alidade is locked");
  expect(screen.queryByText("Camille Martin", { includeHiddenElements: true })).toBeNull();
});

test("asks before signing out of a store that does not open", async () => {
  const { services } = await createTestAccount();
  injectFault(services.keyValueStorage, "multiGet", { code: "io" });
  renderApp(services);

  await tapControl("Sign out");

  await expectText("Sign out?");
});

test("offers a retry and no restore after a failed read", async () => {
  const { services } = await createTestAccount();
  const removeFault = injectFault(services.keyValueStorage, "multiGet", { code: "io" });
  renderApp(services);

  await expectText(/could not read its storage/);
  expect(screen.queryByText("Restore from the server")).toBeNull();
  removeFault();
  await tapControl("Try again");

  await expectText("Camille Martin");
});

test("recovers from a stored row that crashes a screen", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const context = await createTestAccount();
  const [business] = listRows(context, "business");
  await context.store.commit((batch) => batch.put("business", { ...business, legalName: {} }));
  context.services.network.setOnline(false);
  renderApp(context.services);

  await expectText("Alidade ran into a problem");
  context.services.network.setOnline(true);
  await confirmRestore();

  await expectText("Camille Martin");
  consoleError.mockRestore();
});
