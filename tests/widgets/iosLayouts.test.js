// Evaluates the layouts as the widget extension does: as strings, in the runtime of expo-widgets.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { createContext, runInContext, runInNewContext } from "node:vm";

import { transformFileSync } from "@babel/core";

import { enableLock } from "../../lib/lock/commands.js";
import { pauseTimer, startTimer } from "../../lib/pomodoro/commands.js";
import { saveTask } from "../../lib/tasks/commands.js";
import { createTestAccount } from "../support/accounts.js";
import {
  createPlannedAccount,
  createTimedAccount,
  getCountdown,
  getTimeline,
  listNodeProps,
} from "../support/surfaces.js";

const SMALL = { widgetFamily: "systemSmall", colorScheme: "light" };
const MEDIUM = { widgetFamily: "systemMedium", colorScheme: "light" };

/** Builds the runtime with the script that the Xcode build runs. */
function createRuntime() {
  execFileSync(process.execPath, ["node_modules/expo-widgets/scripts/build-bundle.mjs"], {
    stdio: "pipe",
  });
  const context = createContext();
  runInContext(
    readFileSync("node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle", "utf8"),
    context,
  );
  return context;
}

/** Returns `render(props, environment)` for the layout in `filePath`, compiled as for a release. */
function loadLayout(runtime, filePath) {
  const caller = {
    name: "metro",
    bundler: "metro",
    platform: "ios",
    engine: "hermes",
    isDev: false,
  };
  const exports = {};
  runInNewContext(transformFileSync(filePath, { caller, envName: "production" }).code, {
    exports,
    require: () => ({}),
  });
  return (props, environment) => {
    runtime.__expoWidgetLayout = runInContext(`(${exports.default})`, runtime);
    return JSON.parse(JSON.stringify(runtime.__expoWidgetRender(props, environment)));
  };
}

function findModifier(node, type) {
  return node.props.modifiers.find(({ $type }) => $type === type);
}

const runtime = createRuntime();
const renderMyDay = loadLayout(runtime, "widgets/ios/MyDayLayout.jsx");
const renderTimer = loadLayout(runtime, "widgets/ios/TimerLayout.jsx");

function renderWidget(context, environment, language) {
  return renderMyDay(getTimeline(context, language)[0].props, environment);
}

for (const environment of [SMALL, MEDIUM]) {
  test(`${environment.widgetFamily} shows the day in French`, async () => {
    const widget = renderWidget(await createPlannedAccount(), environment, "fr");

    assert.equal(
      listNodeProps(widget, "text").join("|"),
      "VEN. 8 JANV.|2 rendez-vous|11:00|Site survey|15:30|Call Berthaud|2 tâches à faire|Retard|Send the map|Order stakes",
    );
  });
}

test("the small widget counts the tasks that it has no room for", async () => {
  const context = await createPlannedAccount();
  await saveTask(context, { title: "File the plan", dueDate: "2027-01-06" });

  const texts = listNodeProps(renderWidget(context, SMALL), "text");

  assert.deepEqual(texts.slice(-5), [
    "3 tasks due",
    "Late",
    "File the plan",
    "Late",
    "Send the map",
  ]);
});

test("the small widget opens the agenda", async () => {
  const widget = renderWidget(await createPlannedAccount(), SMALL);

  assert.equal(findModifier(widget, "widgetURL").url, "alidade://agenda?date=2027-01-08");
});

test("each column of the medium widget opens its own tab", async () => {
  const widget = renderWidget(await createPlannedAccount(), MEDIUM);

  assert.deepEqual(listNodeProps(widget, "destination"), [
    "alidade://agenda?date=2027-01-08",
    "alidade://tasks",
  ]);
});

test("the widget shows only times and counts with the lock on", async () => {
  const context = await createPlannedAccount();
  await enableLock(context, {});

  const texts = listNodeProps(renderWidget(context, SMALL), "text");

  assert.equal(texts.join("|"), "FRI 8 JAN|2 appointments|11:00 – 12:00|15:30 – 16:00|2 tasks due");
});

test("the widget shows its empty state", async () => {
  const widget = renderWidget(await createTestAccount(), MEDIUM);

  assert.deepEqual(listNodeProps(widget, "text"), ["FRI 8 JAN", "Nothing planned today."]);
});

test("the widget follows dark mode", async () => {
  const widget = renderWidget(await createTestAccount(), { ...SMALL, colorScheme: "dark" });

  assert.equal(findModifier(widget, "containerBackground").style.color, "#0B0B0C");
});

test("the widget renders WidgetKit's placeholder, which has no props", () => {
  assert.deepEqual(listNodeProps(renderMyDay({}, SMALL), "text"), ["Alidade"]);
});

test("the system counts a running timer down on the lock screen and in the Dynamic Island", async () => {
  const layout = renderTimer(getCountdown(await createTimedAccount()), {});
  const interval = {
    lower: Date.parse("2027-01-08T09:00Z"),
    upper: Date.parse("2027-01-08T09:25Z"),
  };

  assert.deepEqual(listNodeProps(layout.banner, "text"), ["Draw the map", "Until 10:25"]);
  for (const region of ["banner", "compactTrailing", "expandedBottom"]) {
    assert.deepEqual(listNodeProps(layout[region], "timerInterval")[0], interval);
  }
});

test("a paused timer does not count down", async () => {
  const context = await createTimedAccount();
  context.services.clock.advance(600_000);
  await pauseTimer(context);

  const { banner } = renderTimer(getCountdown(context), {});

  assert.equal(listNodeProps(banner, "text").at(-1), "15:00");
  assert.deepEqual(listNodeProps(banner, "value"), [0.6]);
  assert.deepEqual(listNodeProps(banner, "timerInterval"), []);
});

test("a stale activity shows the finished state", async () => {
  const layout = renderTimer(getCountdown(await createTimedAccount(), "fr"), { isStale: true });

  assert.deepEqual(listNodeProps(layout.banner, "text"), [
    "Intervalle terminé",
    "Pause jusqu’à 10:30",
    "0:00",
  ]);
  assert.equal(layout.minimal.props.systemName, "checkmark.circle.fill");
});

test("the longest title stays well under ActivityKit's limit of 4 kB", async () => {
  const context = await createTestAccount();
  const task = await saveTask(context, { title: "地".repeat(200) });
  await startTimer(context, { taskId: task.id });

  assert.ok(Buffer.byteLength(JSON.stringify(getCountdown(context))) < 2000);
});
