import { screen, waitFor } from "@testing-library/react-native";

import { createFakeNotifications } from "../../dev/fakes/notifications.js";
import { MINUTE_MS } from "../../functions/domain/wallClock.js";
import { pauseTimer, startTimer } from "../../lib/pomodoro/commands.js";
import { saveTask } from "../../lib/tasks/commands.js";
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
  services.clock.advance(minutes * MINUTE_MS);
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
  context.services.clock.advance(5 * MINUTE_MS);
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

test.each(["denied", "undetermined"])(
  "says that nothing will ring after the answer %s",
  async (promptAnswer) => {
    await openPomodoro({ notifications: createFakeNotifications({ promptAnswer }) });

    await tapControl("Start");

    await expectText(/^Notifications are off, so nothing will ring/);
  },
);

/** Opens the To-do tab with the task "Relire" paused after 10 minutes, and the task "Imprimer". */
async function openTasksWithPausedTimer() {
  const context = await createTestAccount();
  await saveTask(context, { title: "Imprimer" });
  await startTimer(context, { taskId: (await saveTask(context, { title: "Relire" })).id });
  context.services.clock.advance(10 * MINUTE_MS);
  await pauseTimer(context);
  await launchApp(context);
  await tapControl("To-do");
  return context;
}

test("the play button of the timed task resumes its interval", async () => {
  await openTasksWithPausedTimer();

  await tapControl("Start a Pomodoro: Relire");

  await findControl("Pause");
  await expectText("15:00");
});

test("the play button of another task logs the interval and starts a new one", async () => {
  const context = await openTasksWithPausedTimer();

  await tapControl("Start a Pomodoro: Imprimer");
  await tapControl("Switch");

  await expectText("25:00");
  expect((await readStoredState(context)).timeEntries.rows).toMatchObject([{ minutes: 10 }]);
});
