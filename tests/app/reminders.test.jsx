import { act, screen, waitFor } from "@testing-library/react-native";

import { createFakeNotifications } from "../../dev/fakes/notifications.js";
import { launchWithEvents } from "../support/agendaScreens.jsx";
import { expectText, findControl, tapControl } from "../support/screens.jsx";

const EVENT = { title: "Site visit", start: "2027-01-08 14:00", reminderMinutes: 15 };

function launchWithoutPermission() {
  return launchWithEvents([EVENT], {
    notifications: createFakeNotifications({ permission: "denied" }),
  });
}

async function openReminderSettings() {
  await tapControl("Settings");
  await tapControl(/^Reminders/);
}

test("a tap on a notification opens its event", async () => {
  const { notifications } = (await launchWithEvents([EVENT])).services;
  const findNotification = () =>
    [...notifications.scheduled.values()].find(({ title }) => title === EVENT.title);
  await waitFor(() => expect(findNotification()).toBeDefined());

  await act(async () => notifications.emitUrl(findNotification().url));

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue(EVENT.title);
});

test("with permission denied, a due reminder shows on the Cockpit until it is dismissed", async () => {
  const { clock, appState } = (await launchWithoutPermission()).services;
  clock.setNow("2027-01-08T12:45:00Z");
  await act(async () => appState.setState("active"));

  await findControl("Open the event");
  await expectText("Reminder: Site visit · Today, 14:00 – 15:00");
  await tapControl("Dismiss");

  await waitFor(() => expect(screen.queryByLabelText("Open the event")).toBeNull());
});

test("with permission denied, the settings lead to the phone's settings", async () => {
  const { linking } = (await launchWithoutPermission()).services;
  await openReminderSettings();
  await tapControl("Open settings");

  expect(linking.openedUrls).toEqual(["app-settings:"]);
});

test("a new event takes the default reminder", async () => {
  await launchWithEvents([]);
  await openReminderSettings();
  for (const name of ["New events", "1 hour before", "Back", "Back", "Agenda", "New event"])
    await tapControl(name);

  expect(await findControl("Reminder")).toHaveAccessibilityValue({ text: "1 hour before" });
});
