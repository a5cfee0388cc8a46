import { waitFor } from "@testing-library/react-native";

import { startTimer } from "../../lib/pomodoro/commands.js";
import { findControl, launchApp, tapControl } from "../support/screens.jsx";
import { createPlannedAccount, listLines } from "../support/surfaces.js";

async function launchWithTimer() {
  const context = await createPlannedAccount();
  await startTimer(context);
  await launchApp(context);
  await waitFor(() => expect(context.services.widgets.getTimeline()).not.toBeNull());
  return context.services;
}

test("publishes the widget and the countdown at start-up", async () => {
  const { widgets, liveActivity } = await launchWithTimer();

  expect(listLines(widgets.getTimeline()[0])).toContain("11:00 Site survey");
  expect(liveActivity.getContent()).toMatchObject({ status: "running", detail: "Until 10:25" });
});

test("clears the widget and the countdown at sign-out", async () => {
  const { widgets, liveActivity } = await launchWithTimer();

  await tapControl("Settings");
  await tapControl("Sign out");
  await tapControl("Sign out");

  await findControl("Sign in");
  await waitFor(() =>
    expect([widgets.getTimeline(), liveActivity.getContent()]).toEqual([null, null]),
  );
});
