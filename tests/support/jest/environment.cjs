const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

const FETCH_GLOBALS = ["fetch", "Headers", "Request", "Response"];

/** Saves Node's fetch API, which the Expo preset replaces with a mock. */
module.exports = class Environment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetchGlobals = Object.fromEntries(
      FETCH_GLOBALS.map((name) => [name, globalThis[name]]),
    );
  }
};
