import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";

import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";

import { listExpoModules } from "./autolinking.js";

const { Target, XcodeUtils } = configPlugins.IOSConfig;

const APP = "Alidade";
const EXTENSION = "ExpoWidgetsTarget";
const APP_GROUP = "group.fr.alidade.app";

function readFile(filePath) {
  return readFileSync(`ios/${filePath}`, "utf8");
}

function readPlist(filePath) {
  return structuredClone(plist.default.parse(readFile(filePath)));
}

/** Returns the sorted paths of the files that the build phases of `targetName` use. */
function listTargetFiles(project, targetName) {
  const objects = Object.assign({}, ...Object.values(project.hash.project.objects));
  const [, target] = Target.findNativeTargetByName(project, targetName);
  return target.buildPhases
    .flatMap((phase) => objects[phase.value].files)
    .map((file) => XcodeUtils.unquote(objects[objects[file.value].fileRef].path))
    .sort();
}

function checkTargets() {
  const project = XcodeUtils.getPbxproj(process.cwd());
  const targetNames = Target.getNativeTargets(project).map(([, { name }]) => name);
  assert.deepEqual(targetNames, [APP, EXTENSION]);

  const extensionFiles = listTargetFiles(project, EXTENSION);
  assert.deepEqual(extensionFiles, [
    "MyDay.swift",
    "NewTaskControl.swift",
    "NewTaskIntent.swift",
    "PrivacyInfo.xcprivacy",
    "en.lproj/Localizable.strings",
    "fr.lproj/Localizable.strings",
    "index.swift",
  ]);
  for (const filePath of extensionFiles) {
    assert.ok(existsSync(`ios/${EXTENSION}/${filePath}`), `${EXTENSION}/${filePath} is missing`);
  }

  const appFiles = listTargetFiles(project, APP);
  for (const filePath of [
    `${APP}/NewTaskIntent.swift`,
    `${APP}/PrivacyInfo.xcprivacy`,
    `${EXTENSION}.appex`,
    "fr.lproj/InfoPlist.strings",
  ]) {
    assert.ok(appFiles.includes(filePath), `Target ${APP} lacks ${filePath}`);
  }
}

function checkWidgetBundle() {
  assert.deepEqual(readFile(`${EXTENSION}/index.swift`).match(/\w+(?=\(\))/g), [
    "MyDay",
    "WidgetLiveActivity",
    "NewTaskControl",
  ]);
  assert.match(readFile(`${EXTENSION}/MyDay.swift`), /\[\.systemSmall, \.systemMedium\]/);
  assert.match(readFile(`${EXTENSION}/fr.lproj/Localizable.strings`), /myDay = "Ma journée";/);
}

function checkAppGroup(targetName) {
  assert.deepEqual(readPlist(`${targetName}/${targetName}.entitlements`), {
    "com.apple.security.application-groups": [APP_GROUP],
  });
  assert.equal(readPlist(`${targetName}/Info.plist`).ExpoWidgetsAppGroupIdentifier, APP_GROUP);
}

function checkInfoPlist() {
  const infoPlist = readPlist(`${APP}/Info.plist`);
  assert.equal(infoPlist.NSSupportsLiveActivities, true);
  assert.equal(infoPlist.UIBackgroundModes, undefined);
  assert.ok(infoPlist.UIApplicationSceneManifest, "Info.plist lacks UIApplicationSceneManifest");
  assert.equal(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes[0], "alidade");
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription")),
    [
      "NSCameraUsageDescription",
      "NSContactsUsageDescription",
      "NSFaceIDUsageDescription",
      // expo-dev-client adds this key, and a build phase that removes it from release builds.
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ],
  );
}

function checkLocalModule() {
  const localModule = listExpoModules("apple").find(
    ({ packageName }) => packageName === "native-surfaces",
  );
  assert.deepEqual(localModule?.swiftModuleNames, ["NativeSurfaces"]);
  assert.deepEqual(localModule.appDelegateSubscribers, ["LinkForwarder"]);
}

/** Checks the project that prebuild has generated in `ios/` under the working directory. */
export function checkIosProject() {
  checkTargets();
  checkWidgetBundle();
  checkInfoPlist();
  checkLocalModule();
  for (const targetName of [APP, EXTENSION]) {
    checkAppGroup(targetName);
    assert.equal(readPlist(`${targetName}/PrivacyInfo.xcprivacy`).NSPrivacyTracking, false);
  }
}
