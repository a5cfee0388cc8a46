import { screen, waitFor } from "@testing-library/react-native";

import { createFakeNotifications } from "../../dev/fakes/notifications.js";
import { MS_PER_MINUTE } from "../../lib/pomodoro/timer.js";
import { createTestAccount } from "../support/accounts.js";
import {
  expectText,
  fillFields,
  findControl,
  launchApp,
  readStoredState,
  renderApp,
  tapControl,
} from "../support/screens.jsx";

/** Unmounts the app, lets `minutes` pass and starts it again on the same storage. */
function relaunchAfter({ services }, minutes) {
  screen.unmount();
  services.clock.advance(minutes * MS_PER_MINUTE);
  renderApp(services);
}

async function openPomodoro(serviceOptions) {
  const context = await createTestAccount(serviceOptions);
  await launchApp(context);
  await tapControl("Pomodoro");
  return context;
}

test("a timer killed at 10:05 shows 13:00 at 10:12, and has logged 25 minutes at 10:40", async () => {
  const context = await openPomodoro();
  await tapControl("Start");
  await findControl("Pause");
  context.services.clock.advance(5 * MS_PER_MINUTE);
  await expectText("20:00");

  relaunchAfter(context, 7);
  await expectText("13:00");
  await tapControl("Clients & Prospects");
  await expectText("13:00");
  relaunchAfter(context, 28);

  await expectText("Break finished");
  expect((await readStoredState(context)).timeEntries.rows).toMatchObject([
    { minutes: 25, source: "pomodoro" },
  ]);
});

test("an edited duration sets the countdown and its notification", async () => {
  const { services } = await openPomodoro();
  await tapControl("Durations");
  await fillFields({ Work: "50" });
  await tapControl("Save");

  await tapControl("Start");

  await expectText("50:00");
  await waitFor(() =>
    expect(services.notifications.scheduled.get("pomodoro-work")?.date).toBe(
      "2027-01-08T09:50:00.000Z",
    ),
  );
});

test("a stop at 59 seconds says that nothing was logged", async () => {
  const { services } = await openPomodoro();
  await tapControl("Start");
  await findControl("Pause");
  services.clock.advance(59_000);

  await tapControl("Stop");

  await expectText("Under a minute: nothing was logged.");
});

test("says that nothing will ring when notifications are refused", async () => {
  await openPomodoro({ notifications: createFakeNotifications({ promptAnswer: "denied" }) });

  await tapControl("Start");

  await expectText(/^Notifications are off, so nothing will ring/);
});
