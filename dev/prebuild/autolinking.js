import { execFileSync } from "node:child_process";

function runAutolinking(command, platform) {
  const programArguments = ["expo-modules-autolinking", command, "--platform", platform, "--json"];
  return JSON.parse(execFileSync("npx", programArguments, { encoding: "utf8" }));
}

/** Returns the Expo modules that a build for `platform` ("apple" or "android") links. */
export function listExpoModules(platform) {
  return runAutolinking("resolve", platform).modules;
}

/** Returns the Android source directories of the linked libraries that are not Expo modules. */
export function listAndroidLibraryDirectories() {
  const { dependencies } = runAutolinking("react-native-config", "android");
  return Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir);
}
