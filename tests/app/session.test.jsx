import { act, screen, waitFor } from "@testing-library/react-native";

import { createTestAccount, listRows, openSecondPhone } from "../support/accounts.js";
import { createClient } from "../support/billing.js";
import { createPickedImage } from "../support/images.js";
import { expectText, fillFields, findControl, launchApp, tapControl } from "../support/screens.jsx";
import { listAccountKeys } from "../support/sync.js";

async function signOut(expectedWarning) {
  await tapControl("Settings");
  await tapControl(/^Sign out/);
  await expectText(expectedWarning);
  await tapControl("Sign out");
  await findControl("Sign in");
}

async function signIn({ services }, { email, password }) {
  services.network.setOnline(true);
  await fillFields({ "E-mail": email, Password: password });
  await tapControl("Sign in");
  await expectText("Up to date");
}

async function launchWithUnsentClient() {
  const context = await createTestAccount();
  await createClient(context);
  context.services.network.setOnline(false);
  await launchApp(context);
  return context;
}

test("signing out leaves no data, image, widget or reminder", async () => {
  const context = await createTestAccount();
  const { mediaCache, notifications, widgets } = context.services;
  await launchApp(context);
  await createPickedImage(context);
  await notifications.schedule({ id: "reminder" });

  await signOut(/Your data is removed from this phone/);

  await waitFor(async () => expect(await listAccountKeys(context)).toEqual([]));
  expect(await mediaCache.list(context.uid)).toEqual([]);
  expect(await notifications.listScheduledIds()).toEqual([]);
  expect(widgets.getTimeline()).toBeNull();
  expect(screen.queryByText(/session has expired/)).toBeNull();
});

test("an unsent change waits for its own account, unseen by another", async () => {
  const context = await launchWithUnsentClient();
  const otherAccount = await createTestAccount({ backend: context.services.backend });

  await signOut(/^1 change is not backed up yet/);
  await signIn(context, otherAccount.credentials);
  await findControl("Create your first client");
  await signOut(/Your data is removed from this phone/);
  await signIn(context, context.credentials);

  expect(listRows(await openSecondPhone(context), "contacts")).toHaveLength(1);
  expect(listRows(await openSecondPhone(otherAccount), "contacts")).toHaveLength(0);
});

test("a message of the ended session is not shown on the sign-in screen", async () => {
  const context = await createTestAccount();
  await launchApp(context);
  await tapControl(/^Sync:/);
  await tapControl("Sync now");
  await expectText("Sync finished");

  await act(() => context.services.auth.signOut());

  expect(screen.queryByText("Sync finished")).toBeNull();
});

test("a revoked session says so and keeps unsent changes", async () => {
  const context = await launchWithUnsentClient();

  await act(() => context.services.auth.signOut());
  await expectText(/^Your session has expired/);
  await signIn(context, context.credentials);

  expect(listRows(await openSecondPhone(context), "contacts")).toHaveLength(1);
});
