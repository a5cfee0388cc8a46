const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require("expo/config-plugins");

/** Returns `elements` with one element that has `attributes`, replacing any of the same name. */
function upsertElement(elements = [], attributes) {
  const name = attributes["android:name"];
  return [...elements.filter(({ $ }) => $["android:name"] !== name), { $: attributes }];
}

function restrictManifest(modConfig) {
  const { manifest } = modConfig.modResults;
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);

  // expo-image-picker needs this permission to open the camera, but only before Android 10.
  manifest["uses-permission"] = upsertElement(manifest["uses-permission"], {
    "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
    "android:maxSdkVersion": "28",
    "tools:replace": "android:maxSdkVersion",
  });
  // This provider lets any app read the widget's image. LauncherImageProvider replaces it.
  application.provider = upsertElement(application.provider, {
    "android:name": "com.reactnativeandroidwidget.RNWidgetImageProvider",
    "android:authorities": "${applicationId}.rnwidget.imageprovider",
    "tools:node": "remove",
  });
  return modConfig;
}

// expo-notifications and expo-widgets both add the push entitlement. All notifications are local.
function removePushEntitlement(modConfig) {
  delete modConfig.modResults["aps-environment"];
  return modConfig;
}

/**
 * Narrows the access that libraries declare and that `blockedPermissions` cannot express. Mods run
 * in reverse order, so list this plugin first.
 */
module.exports = function withLeastPrivilege(config) {
  return withEntitlementsPlist(
    withAndroidManifest(config, restrictManifest),
    removePushEntitlement,
  );
};
