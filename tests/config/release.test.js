import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { PNG } from "pngjs";

import { COLORS } from "../../lib/design/tokens.js";
import { LANGUAGES } from "../../lib/i18n/createI18n.js";
import { LINK_SCHEME } from "../../lib/links/links.js";

const TRACKING_PACKAGE =
  /analytics|tracking|admob|mobile-ads|adjust|amplitude|appsflyer|bugsnag|crashlytics|datadog|expo-insights|fbsdk|mixpanel|onesignal|posthog|@segment|sentry/;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

const { expo: config } = readJson("app.json");

function getPluginOptions(name) {
  return config.plugins.find((plugin) => plugin[0] === name)[1];
}

function listVisiblePixels(filePath) {
  const { width, height, data } = PNG.sync.read(readFileSync(filePath));
  return Array.from({ length: width * height }, (_, index) => ({
    x: (index % width) / width,
    y: Math.floor(index / width) / height,
    color: data.readUIntBE(index * 4, 3),
    alpha: data[index * 4 + 3],
  })).filter(({ alpha }) => alpha > 0);
}

test("keeps the identifiers that the stores and installed widgets depend on", () => {
  const widgetOptions = getPluginOptions("expo-widgets");

  assert.equal(config.ios.bundleIdentifier, "fr.alidade.app");
  assert.equal(config.android.package, "fr.alidade.app");
  assert.equal(widgetOptions.bundleIdentifier, "fr.alidade.app.widgets");
  assert.equal(widgetOptions.groupIdentifier, "group.fr.alidade.app");
  assert.equal(config.scheme, LINK_SCHEME);
});

test("explains each iOS permission with the English locale's text by default", () => {
  const { "Localizable.strings": _strings, ...permissionTexts } = readJson(config.locales.en).ios;

  assert.deepEqual(permissionTexts, {
    NSCameraUsageDescription: getPluginOptions("expo-image-picker").cameraPermission,
    NSContactsUsageDescription: getPluginOptions("expo-contacts").contactsPermission,
    NSFaceIDUsageDescription: getPluginOptions("expo-local-authentication").faceIDPermission,
    NSPhotoLibraryUsageDescription: getPluginOptions("expo-image-picker").photosPermission,
  });
});

test("translates every native iOS text", () => {
  const [frenchTexts, englishTexts] = LANGUAGES.map((language) => {
    const { "Localizable.strings": strings, ...permissionTexts } = readJson(
      config.locales[language],
    ).ios;
    return { ...strings, ...permissionTexts };
  });

  assert.deepEqual(Object.keys(frenchTexts), Object.keys(englishTexts));
  for (const [key, text] of Object.entries(frenchTexts)) assert.notEqual(text, englishTexts[key]);
});

test("blocks the sensitive permissions that libraries add", () => {
  assert.equal(getPluginOptions("expo-image-picker").microphonePermission, false);
  assert.deepEqual(
    config.android.blockedPermissions.filter((name) => name.startsWith("android.")),
    [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_APP_BADGE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CONTACTS",
    ],
  );
});

test("keeps the local store out of Android's cloud backup", () => {
  assert.equal(config.android.allowBackup, false);
});

test("declares that data serves the app's functionality and never tracking", () => {
  const manifest = config.ios.privacyManifests;
  const usages = manifest.NSPrivacyCollectedDataTypes.map(
    (type) =>
      `${type.NSPrivacyCollectedDataTypePurposes} ${type.NSPrivacyCollectedDataTypeTracking}`,
  );

  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(
    [...new Set(usages)],
    ["NSPrivacyCollectedDataTypePurposeAppFunctionality false"],
  );
});

test("installs no analytics or tracking package", () => {
  // The `firebase` package depends on all its products. The bundle check excludes their code.
  const packagePaths = Object.keys(readJson("package-lock.json").packages).filter(
    (packagePath) => !packagePath.includes("@firebase/analytics"),
  );

  assert.deepEqual(
    packagePaths.filter((packagePath) => TRACKING_PACKAGE.test(packagePath)),
    [],
  );
});

test("has an opaque icon of 1024 × 1024, as the App Store requires", () => {
  const opaquePixels = listVisiblePixels(config.icon).filter(({ alpha }) => alpha === 255);

  assert.equal(opaquePixels.length, 1024 * 1024);
});

test("keeps the adaptive icon inside the circle that every launcher shows", () => {
  const pixels = listVisiblePixels(config.android.adaptiveIcon.foregroundImage);

  assert.notEqual(pixels.length, 0);
  assert.ok(pixels.every(({ x, y }) => Math.hypot(x - 0.5, y - 0.5) <= 33 / 108));
});

test("draws the notification icon in white only", () => {
  const pixels = listVisiblePixels(getPluginOptions("expo-notifications").icon);

  assert.deepEqual([...new Set(pixels.map(({ color }) => color))], [0xffffff]);
});

test("shows the splash screen on the page colour of each theme", () => {
  const { backgroundColor, dark } = getPluginOptions("expo-splash-screen");

  assert.deepEqual([backgroundColor, dark.backgroundColor], [COLORS.light.page, COLORS.dark.page]);
});
