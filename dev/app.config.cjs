const { name, slug, scheme, userInterfaceStyle, ios, android } = require("../app.json").expo;

// The development build comes from the root project. This root only serves its JavaScript.
module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
