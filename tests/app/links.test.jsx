import { act, screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { createFakeLinking } from "../../dev/fakes/linking.js";
import { createFakeNotifications } from "../../dev/fakes/notifications.js";
import { closeAccount } from "../../lib/account/openAccount.js";
import { buildLink } from "../../lib/links/links.js";
import { enableLock } from "../../lib/lock/commands.js";
import { saveMission } from "../../lib/missions/commands.js";
import { synchronizeNow } from "../../lib/sync/commands.js";
import { createTestAccount } from "../support/accounts.js";
import { createClient, createSentInvoice } from "../support/billing.js";
import {
  expectText,
  fillFields,
  findControl,
  launchApp,
  renderApp,
  tapControl,
} from "../support/screens.jsx";
import { addEvent } from "../support/surfaces.js";
import { createTestServices } from "../support/testServices.js";

const NEW_TASK_URL = "alidade://tasks/new";

function findHeading(name) {
  return screen.findByRole("heading", { name });
}

function listFocusedPlaceholders() {
  return TextInput.prototype.focus.mock.contexts.map(({ props }) => props.placeholder);
}

async function expectQuickAdd() {
  await findHeading("To-do");
  await waitFor(() => expect(listFocusedPlaceholders()).toEqual(["New task"]));
}

async function createEventLink(context) {
  const times = { start: "2027-01-08T10:00Z", end: "2027-01-08T11:00Z" };
  const { id, start } = await addEvent(context, { title: "Site survey", ...times });
  return buildLink("Event", { eventId: id, start });
}

async function createContactLink(context) {
  return buildLink("Contact", { contactId: (await createClient(context)).id });
}

async function createMissionLink(context) {
  const contactId = (await createClient(context)).id;
  const { id } = await saveMission(context, { title: "Flood map", contactId });
  return buildLink("Mission", { missionId: id });
}

async function createInvoiceLink(context) {
  return buildLink("Document", { documentId: (await createSentInvoice(context)).id });
}

async function launchWith(context, services) {
  await closeAccount(context);
  renderApp({ ...context.services, ...services });
}

function openUrl({ services }, url) {
  return act(async () => services.linking.emitUrl(url));
}

function setAppState({ services }, state) {
  return act(async () => services.appState.setState(state));
}

beforeEach(() => TextInput.prototype.focus.mockClear());

describe.each([
  ["cockpit", () => "alidade://cockpit", () => expectText("Camille Martin")],
  ["unknown", () => "alidade://unknown", () => expectText("Camille Martin")],
  ["agenda", () => "alidade://agenda?date=2027-05-12", () => findHeading("10 – 16 May")],
  ["tasks", () => "alidade://tasks", () => findHeading("To-do")],
  ["new task", () => NEW_TASK_URL, expectQuickAdd],
  ["new quote", () => "alidade://quotes/new", () => findHeading("Draft quote")],
  ["pomodoro", () => "alidade://pomodoro", () => findHeading("Pomodoro")],
  ["declarations", () => "alidade://declarations", () => findHeading(/declarations/i)],
  ["event", createEventLink, () => screen.findByDisplayValue("Site survey")],
  ["contact", createContactLink, () => findHeading("Atelier Berthaud")],
  ["mission", createMissionLink, () => findHeading("Flood map")],
  ["document", createInvoiceLink, () => findHeading(/F-2027-0001/)],
])("the %s link", (_name, createUrl, expectDestination) => {
  test("arrives from a cold start", async () => {
    const context = await createTestAccount();

    await launchWith(context, {
      linking: createFakeLinking({ initialUrl: await createUrl(context) }),
    });

    await expectDestination();
  });

  test("arrives after the lock", async () => {
    const context = await createTestAccount();
    await enableLock(context, {});
    context.services.biometrics.queuedOutcomes.push(false);
    await launchWith(context, {
      linking: createFakeLinking({ initialUrl: await createUrl(context) }),
    });

    await tapControl("Unlock");

    await expectDestination();
  });

  test("arrives after sign-in", async () => {
    const context = await createTestAccount();
    const linking = createFakeLinking({ initialUrl: await createUrl(context) });
    await synchronizeNow(context);
    renderApp(createTestServices({ backend: context.services.backend, linking }));

    await fillFields({
      "E-mail": context.credentials.email,
      Password: context.credentials.password,
    });
    await tapControl("Sign in");

    await expectDestination();
  });
});

test("opens the notification that launched the app", async () => {
  const notifications = createFakeNotifications({ initialUrl: "alidade://pomodoro" });

  await launchWith(await createTestAccount(), { notifications });

  await findHeading("Pomodoro");
});

test("raises no keyboard while a running app is locked", async () => {
  const context = await createTestAccount();
  await enableLock(context, {});
  await launchApp(context);
  context.services.biometrics.queuedOutcomes.push(false);

  await setAppState(context, "background");
  await openUrl(context, NEW_TASK_URL);
  await setAppState(context, "active");

  expect(listFocusedPlaceholders()).toEqual([]);
  await tapControl("Unlock");
  await expectQuickAdd();
});

test("focuses quick add again each time", async () => {
  const context = await createTestAccount();
  await launchApp(context);

  await openUrl(context, NEW_TASK_URL);
  await openUrl(context, NEW_TASK_URL);

  await waitFor(() => expect(listFocusedPlaceholders()).toEqual(["New task", "New task"]));
});

test("returns to the Cockpit for an unknown link", async () => {
  const context = await createTestAccount();
  await launchApp(context);
  await openUrl(context, "alidade://pomodoro");
  await findHeading("Pomodoro");

  await openUrl(context, "alidade://unknown");

  await expectText("Camille Martin");
});

test("does not open the same screen twice", async () => {
  const context = await createTestAccount();
  await launchApp(context);
  await openUrl(context, "alidade://pomodoro");
  await act(async () => context.services.notifications.emitUrl("alidade://pomodoro"));

  await tapControl("Back");

  await expectText("Camille Martin");
});

test("says that a linked row no longer exists", async () => {
  const context = await createTestAccount();
  await launchApp(context);

  await openUrl(context, "alidade://document?documentId=deleted");

  await expectText("This item no longer exists.");
});

test("asks before a link discards a typed form", async () => {
  const context = await createTestAccount();
  await launchApp(context);
  await tapControl("Create your first client");
  await fillFields({ Name: "Atelier" });

  await openUrl(context, NEW_TASK_URL);

  await tapControl("Discard");
  await expectQuickAdd();
});

test("waits until an open sheet is closed", async () => {
  const context = await createTestAccount();
  await createSentInvoice(context);
  await launchApp(context);
  await tapControl("Record payment, F-2027-0001");
  await findControl("Close");

  await openUrl(context, NEW_TASK_URL);

  expect(listFocusedPlaceholders()).toEqual([]);
  await tapControl("Close");
  await expectQuickAdd();
});
