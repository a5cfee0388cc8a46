// Evaluates index.js with the production adapters. Only packages with native code are mocked.
import { render, screen } from "@testing-library/react-native";
import { getApps } from "firebase/app";
import { AppRegistry, NativeModules, Platform } from "react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-widgets", () => ({
  createWidget: () => ({ updateTimeline: jest.fn() }),
  createLiveActivity: () => ({ getInstances: () => [] }),
}));
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));
jest.mock("expo-contacts", () => ({ ContactField: {} }));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("react-native-webview", () => ({}));
jest.mock("../../modules/native-surfaces/index.js", () => ({
  nativeSurfaces: { clearCountdown: jest.fn() },
}));
jest.mock("expo-notifications", () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
Object.assign(process.env, {
  EXPO_PUBLIC_FIREBASE_API_KEY: "test-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-alidade",
  EXPO_PUBLIC_FIREBASE_APP_ID: "test-app",
});
globalThis.fetch = jest.fn(() => Promise.reject(new TypeError("Network request failed")));
const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
require("../../index.js");
const initialFirebaseApps = getApps();

test("evaluating the entry does not start Firebase", () => {
  expect(initialFirebaseApps).toEqual([]);
});

test("the entry registers the widget's background task on Android only", () => {
  const taskNames = registerHeadlessTask.mock.calls.map(([taskName]) => taskName);
  expect(taskNames.includes("RNWidgetBackgroundTask")).toBe(Platform.OS === "android");
});

test("a first launch reaches sign-in without a request", async () => {
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === "main");
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});
