// Runs the production adapter, layout and library, down to the tree that the native side draws.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppRegistry, NativeModules, PixelRatio } from "react-native";

import { enableLock } from "../../lib/lock/commands.js";
import { createTestAccount } from "../support/accounts.js";
import { TEST_NOW } from "../support/fakes/clock.js";
import { createPlannedAccount, getTimeline, listNodeProps } from "../support/surfaces.js";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "fr" }] }));
jest.mock("../../modules/native-surfaces/index.js", () => ({}));

const WIDE = { width: 340, height: 180 };
const NARROW = { width: 150, height: 130 };

const nativeWidget = { getWidgetInfo: async () => [WIDE] };
NativeModules.AndroidWidget = nativeWidget;
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
// The adapter uses both of the above when it is evaluated.
const { widgets } = require("../../services/widgets.js");

/** Runs `action`, and resolves to the `{ light, dark }` trees that it draws. */
function captureDrawing(action) {
  return new Promise((resolve, reject) => {
    nativeWidget.drawWidgetById = resolve;
    action().catch(reject);
  });
}

function publishDay(context, language) {
  return captureDrawing(() => widgets.publish(getTimeline(context, language)));
}

function runSystemUpdate(size) {
  const [[, getTask]] = registerHeadlessTask.mock.calls;
  return captureDrawing(() => getTask()({ widgetAction: "WIDGET_UPDATE", ...size }));
}

function joinTexts({ light }) {
  return listNodeProps(light, "text").join("|");
}

function setNow(instant) {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse(instant));
}

beforeEach(async () => {
  setNow(TEST_NOW);
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1);
  await AsyncStorage.clear();
});

test("draws the day in French", async () => {
  expect(joinTexts(await publishDay(await createPlannedAccount(), "fr"))).toBe(
    "VEN. 8 JANV.|2 rendez-vous|11:00|Site survey|15:30|Call Berthaud|2 tâches à faire|Retard|Send the map|○|Order stakes",
  );
});

test("draws the empty state in light and dark", async () => {
  const drawing = await publishDay(await createTestAccount());

  expect(joinTexts(drawing)).toBe("FRI 8 JAN|Nothing planned today.");
  expect(drawing.light.props.backgroundColor).toBe("#FFFFFF");
  expect(drawing.dark.props.backgroundColor).toBe("#0B0B0C");
});

test("opens the agenda, or the to-do list from the tasks", async () => {
  const { light } = await publishDay(await createPlannedAccount());

  expect(listNodeProps(light, "clickActionData").map(({ uri }) => uri)).toEqual([
    "alidade://agenda?date=2027-01-08",
    "alidade://agenda?date=2027-01-08",
    "alidade://tasks",
  ]);
});

test("gives both columns the same width, whatever their titles", async () => {
  const { light } = await publishDay(await createPlannedAccount());

  const column = { props: { width: 0, weight: 1 } };
  expect(light.children.at(-1).children).toMatchObject([column, column]);
});

test("labels its content for screen readers", async () => {
  const { light } = await publishDay(await createPlannedAccount());

  expect(listNodeProps(light, "accessibilityLabel")).toEqual([
    "Fri 8 Jan",
    "2 appointments, 11:00 Site survey, 15:30 Call Berthaud",
    "2 tasks due, Late Send the map, Order stakes",
  ]);
});

test("shows only times and counts with the lock on", async () => {
  const context = await createPlannedAccount();
  await enableLock(context, {});

  expect(joinTexts(await publishDay(context))).toBe(
    "FRI 8 JAN|2 appointments|11:00 – 12:00|15:30 – 16:00|2 tasks due",
  );
});

test("shows the rows that fit a narrow widget", async () => {
  await publishDay(await createPlannedAccount());

  expect(joinTexts(await runSystemUpdate(NARROW))).toBe(
    "FRI 8 JAN|2 appointments|11:00|Site survey|2 tasks due|Late|Send the map",
  );
});

test("moves to the next day without the app", async () => {
  await publishDay(await createPlannedAccount());

  setNow("2027-01-08T23:10Z");

  expect(joinTexts(await runSystemUpdate(WIDE))).toBe(
    "SAT 9 JAN|2 tasks due|Late|Send the map|Late|Order stakes",
  );
});

test("asks to open the app before its first launch", async () => {
  expect(joinTexts(await runSystemUpdate(WIDE))).toBe(
    "ALIDADE|Ouvrez l’application pour voir votre journée.",
  );
});

test("does not draw the account's data again once cleared", async () => {
  await publishDay(await createPlannedAccount());

  await captureDrawing(widgets.clear);

  expect(joinTexts(await runSystemUpdate(WIDE))).toMatch(/^ALIDADE\|Ouvrez/);
});
