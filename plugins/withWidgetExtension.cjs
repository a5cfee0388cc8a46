const fs = require("node:fs");
const path = require("node:path");

const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const { addBuildSourceFileToGroup, addResourceFileToGroup, ensureGroupRecursively } =
  IOSConfig.XcodeUtils;

const EXTENSION_NAME = "ExpoWidgetsTarget";
const BUNDLE_ANCHOR = "WidgetLiveActivity()";
const CONTROL_ENTRY = "if #available(iOS 18.0, *) { NewTaskControl() }";

function copyWidgetFile({ projectRoot, platformProjectRoot }, fileName, targetName) {
  fs.copyFileSync(
    path.join(projectRoot, "widgets/ios", fileName),
    path.join(platformProjectRoot, targetName, fileName),
  );
}

function registerControl({ platformProjectRoot }) {
  const bundlePath = path.join(platformProjectRoot, EXTENSION_NAME, "index.swift");
  const source = fs.readFileSync(bundlePath, "utf8");
  if (source.includes(CONTROL_ENTRY)) return;
  if (!source.includes(BUNDLE_ANCHOR)) throw new Error(`${bundlePath} lacks "${BUNDLE_ANCHOR}"`);
  fs.writeFileSync(bundlePath, source.replace(BUNDLE_ANCHOR, `$&\n    ${CONTROL_ENTRY}`));
}

function addControl({ modRequest, modResults: project }, targetUuid) {
  for (const filepath of ["NewTaskControl.swift", "NewTaskIntent.swift"]) {
    copyWidgetFile(modRequest, filepath, EXTENSION_NAME);
    addBuildSourceFileToGroup({ project, targetUuid, filepath, groupName: EXTENSION_NAME });
  }
  const groupName = modRequest.projectName;
  copyWidgetFile(modRequest, "NewTaskIntent.swift", groupName);
  addBuildSourceFileToGroup({ project, groupName, filepath: `${groupName}/NewTaskIntent.swift` });
  registerControl(modRequest);
}

function addResource(project, targetUuid, filepath) {
  // Without a Resources phase of its own, the extension's files would go to the app's.
  if (!project.buildPhase("Resources", targetUuid)) {
    project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
  }
  const groupName = path.posix.join(EXTENSION_NAME, path.posix.dirname(filepath));
  ensureGroupRecursively(project, groupName);
  addResourceFileToGroup({ project, targetUuid, filepath, groupName, isBuildFile: true });
}

function addTranslations({ locales, modRequest, modResults: project }, targetUuid) {
  for (const [language, localePath] of Object.entries(locales)) {
    const { ios } = require(path.join(modRequest.projectRoot, localePath));
    const lines = Object.entries(ios["Localizable.strings"]).map(
      ([key, text]) => `${key} = ${JSON.stringify(text)};\n`,
    );
    const filepath = `${language}.lproj/Localizable.strings`;
    const outputPath = path.join(modRequest.platformProjectRoot, EXTENSION_NAME, filepath);
    fs.mkdirSync(path.dirname(outputPath), { recursive: true });
    fs.writeFileSync(outputPath, lines.join(""));
    addResource(project, targetUuid, filepath);
  }
}

/**
 * Adds the "New task" control, translations and a privacy manifest to the extension that
 * expo-widgets generates. Mods run in reverse order, so list this plugin before expo-widgets.
 */
module.exports = function withWidgetExtension(config) {
  return withXcodeProject(config, (modConfig) => {
    const { modRequest, modResults: project } = modConfig;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, EXTENSION_NAME);
    addControl(modConfig, targetUuid);
    addTranslations(modConfig, targetUuid);
    copyWidgetFile(modRequest, "PrivacyInfo.xcprivacy", EXTENSION_NAME);
    addResource(project, targetUuid, "PrivacyInfo.xcprivacy");
    return modConfig;
  });
};
