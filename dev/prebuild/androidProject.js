import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { XMLParser } from "fast-xml-parser";
import { globSync } from "tinyglobby";

import { listAndroidLibraryDirectories, listExpoModules } from "./autolinking.js";

const SOURCE_DIRECTORIES = "{android/app,modules/*/android}/src/main";

const EXPECTED_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  // expo-screen-capture throws at start-up on Android 14 without it.
  "DETECT_SCREEN_CAPTURE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "READ_CONTACTS",
  "RECEIVE_BOOT_COMPLETED",
  "SCHEDULE_EXACT_ALARM",
  "USE_BIOMETRIC",
  "USE_EXACT_ALARM",
  "USE_FINGERPRINT",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function readXml(filePath) {
  return parser.parse(readFileSync(filePath, "utf8"), true);
}

/** Returns the app's manifest, then those of its linked libraries. Maven artifacts are unknown. */
function readManifests(expoModules) {
  const moduleDirectories = expoModules.flatMap(({ projects = [] }) =>
    projects.map(({ sourceDir }) => sourceDir),
  );
  return ["android/app", ...moduleDirectories, ...listAndroidLibraryDirectories()]
    .map((directory) => `${directory}/src/main/AndroidManifest.xml`)
    .filter((filePath) => existsSync(filePath))
    .map((filePath) => readXml(filePath).manifest[0]);
}

/** Returns elements by name. As in Gradle's merge, the first declaration wins and can remove one. */
function mergeElements(parents, tagName) {
  const elements = parents.flatMap((parent) => parent[tagName] ?? []).reverse();
  const elementsByName = new Map(elements.map((element) => [element.name, element]));
  return Object.fromEntries([...elementsByName].filter(([, { node }]) => node !== "remove"));
}

function listFilterValues(component, tagName, attributeName) {
  return component["intent-filter"]
    .flatMap((filter) => filter[tagName] ?? [])
    .map((element) => element[attributeName]);
}

function checkPermissions(manifests) {
  const permissions = mergeElements(manifests, "uses-permission");
  assert.deepEqual(Object.keys(permissions).sort(), EXPECTED_PERMISSIONS);
  assert.equal(permissions["android.permission.WRITE_EXTERNAL_STORAGE"].maxSdkVersion, "28");
}

function checkComponents(manifests) {
  const applications = manifests.flatMap(({ application = [] }) => application);
  assert.equal(applications[0].allowBackup, "false");

  const activity = mergeElements(applications, "activity")[".MainActivity"];
  assert.equal(activity.launchMode, "singleTask");
  assert.equal(listFilterValues(activity, "data", "scheme")[0], "alidade");

  const receivers = mergeElements(applications, "receiver");
  assert.equal(receivers["fr.alidade.surfaces.CountdownEndReceiver"].exported, "false");
  assert.deepEqual(listFilterValues(receivers[".widget.MyDay"], "action", "name"), [
    "android.appwidget.action.APPWIDGET_UPDATE",
    "fr.alidade.app.WIDGET_CLICK",
  ]);

  const tile = mergeElements(applications, "service")["fr.alidade.surfaces.NewTaskTileService"];
  assert.equal(tile.permission, "android.permission.BIND_QUICK_SETTINGS_TILE");
  assert.deepEqual(listFilterValues(tile, "action", "name"), [
    "android.service.quicksettings.action.QS_TILE",
  ]);

  const [removedProvider] = applications[0].provider;
  const providers = mergeElements(applications, "provider");
  assert.equal(removedProvider.name, "com.reactnativeandroidwidget.RNWidgetImageProvider");
  assert.equal(removedProvider.node, "remove");
  assert.equal(
    providers["fr.alidade.surfaces.LauncherImageProvider"].authorities,
    providers[".RNWidgetImageProvider"].authorities,
  );
}

function listResourceNames(filePath) {
  const [directoryType] = path.basename(path.dirname(filePath)).split("-");
  if (directoryType !== "values") return [`${directoryType}/${path.parse(filePath).name}`];
  const [resources] = readXml(filePath).resources;
  return ["string", "color"].flatMap((type) =>
    (resources[type] ?? []).map(({ name }) => `${type}/${name}`),
  );
}

function checkResourceReferences() {
  const resourceNames = globSync(`${SOURCE_DIRECTORIES}/res/*/*`).flatMap(listResourceNames);
  for (const filePath of globSync(`${SOURCE_DIRECTORIES}/**/*.{kt,xml}`, { ignore: "**/rn_*" })) {
    const references = readFileSync(filePath, "utf8").matchAll(
      /(?:@|\bR\.)(string|color|drawable)[/.](\w+)/g,
    );
    for (const [reference, type, name] of references) {
      assert.ok(
        resourceNames.includes(`${type}/${name}`),
        `${filePath}: ${reference} is undefined`,
      );
    }
  }
}

/** Checks the project that prebuild has generated in `android/` under the working directory. */
export function checkAndroidProject() {
  const expoModules = listExpoModules("android");
  assert.ok(
    !expoModules.some(({ packageName }) => packageName === "expo-widgets"),
    "expo-widgets is linked, and duplicates the WorkManager classes of react-native-android-widget",
  );
  const manifests = readManifests(expoModules);
  checkPermissions(manifests);
  checkComponents(manifests);
  checkResourceReferences();

  const widgetXml = readXml("android/app/src/main/res/xml/widgetprovider_myday.xml");
  assert.equal(widgetXml["appwidget-provider"][0].updatePeriodMillis, "1800000");
  assert.match(readFileSync("android/gradle.properties", "utf8"), /AsyncStorage_db_size_in_MB=256/);
}
