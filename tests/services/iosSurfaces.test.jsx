import { createLiveActivity, createWidget } from "expo-widgets";

import { pauseTimer } from "../../lib/pomodoro/commands.js";
import {
  clearCountdown,
  publishTimeline,
  showCountdown,
} from "../../services/surfaces/iosSurfaces.js";
import {
  createPlannedAccount,
  createTimedAccount,
  getCountdown,
  getTimeline,
} from "../support/surfaces.js";

jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));
jest.mock("expo-widgets", () => {
  const widget = {};
  const activityFactory = {};
  return { createWidget: () => widget, createLiveActivity: () => activityFactory };
});

function createActivity() {
  return { update: jest.fn(), end: jest.fn() };
}

function mockActivityFactory({ activities = [], startErrorCode } = {}) {
  return Object.assign(createLiveActivity(), {
    getInstances: () => activities,
    start: jest.fn(() => {
      if (startErrorCode) throw Object.assign(new Error("start failed"), { code: startErrorCode });
    }),
  });
}

test("gives WidgetKit the date of each entry", async () => {
  const widget = Object.assign(createWidget(), { updateTimeline: jest.fn() });
  const timeline = getTimeline(await createPlannedAccount());

  publishTimeline(timeline);

  const [[entries]] = widget.updateTimeline.mock.calls;
  expect(entries[1]).toEqual({ date: new Date("2027-01-08T11:00Z"), props: timeline[1].props });
});

test("starts an activity that opens the timer and becomes stale at its end", async () => {
  const { start } = mockActivityFactory();
  const content = getCountdown(await createTimedAccount());

  await showCountdown(content);

  expect(start).toHaveBeenCalledWith(content, "alidade://pomodoro", new Date("2027-01-08T09:25Z"));
});

test("adopts one activity of an earlier process and ends the others", async () => {
  const activities = [createActivity(), createActivity()];
  const { start } = mockActivityFactory({ activities });

  await showCountdown(getCountdown(await createTimedAccount()));

  expect(start).not.toHaveBeenCalled();
  expect(activities[0].update).toHaveBeenCalledTimes(1);
  expect(activities[1].end).toHaveBeenCalledWith("immediate");
});

test("removes the stale date while paused", async () => {
  const activity = createActivity();
  mockActivityFactory({ activities: [activity] });
  const context = await createTimedAccount();
  await pauseTimer(context);

  await showCountdown(getCountdown(context));

  expect(activity.update).toHaveBeenCalledWith(
    expect.objectContaining({ status: "paused" }),
    undefined,
  );
});

test("starts no activity for a finished timer", async () => {
  const { start } = mockActivityFactory();
  const context = await createTimedAccount();
  context.services.clock.advance(3_600_000);

  await showCountdown(getCountdown(context));

  expect(start).not.toHaveBeenCalled();
});

test("raises no error when the user has disabled Live Activities", async () => {
  mockActivityFactory({ startErrorCode: "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED" });

  await expect(showCountdown(getCountdown(await createTimedAccount()))).resolves.toBeUndefined();
});

test("reports any other failure to start", async () => {
  mockActivityFactory({ startErrorCode: "ERR_ARGUMENT_CAST" });

  await expect(showCountdown(getCountdown(await createTimedAccount()))).rejects.toThrow(
    "start failed",
  );
});

test("removes the activity from the lock screen at once", async () => {
  const activity = createActivity();
  mockActivityFactory({ activities: [activity] });

  await clearCountdown();

  expect(activity.end).toHaveBeenCalledWith("immediate");
});
