import { Platform } from "react-native";

import { biometrics } from "../../services/biometrics.js";

const mockWindow = { isSecure: false };

jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => ({
  preventScreenCapture: async () => Object.assign(mockWindow, { isSecure: true }),
  allowScreenCapture: async () => Object.assign(mockWindow, { isSecure: false }),
}));

beforeAll(() => {
  jest.replaceProperty(Platform, "OS", "android");
});

test("secures the window of a recreated Android activity", async () => {
  await biometrics.setSnapshotHidden(true);
  mockWindow.isSecure = false;

  await biometrics.setSnapshotHidden(true);

  expect(mockWindow.isSecure).toBe(true);
});

test("allows screenshots again after repeated calls", async () => {
  await biometrics.setSnapshotHidden(true);
  await biometrics.setSnapshotHidden(true);

  await biometrics.setSnapshotHidden(false);

  expect(mockWindow.isSecure).toBe(false);
});
