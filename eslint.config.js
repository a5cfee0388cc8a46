import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import globals from "globals";

// Each layer may import only the layers after it.
const LAYERS = ["app", "components", "hooks", "providers", "lib", "functions"];
const NATIVE_DIRECTORIES = ["widgets", "modules"];
const TOOLING_DIRECTORIES = ["dev", "tests", "bench"];

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), "services", ...NATIVE_DIRECTORIES],
  })),
  {
    target: ["services", ...NATIVE_DIRECTORIES],
    from: ["app", "components", "hooks", "providers"],
  },
  { target: [...LAYERS, "services", ...NATIVE_DIRECTORIES, "index.js"], from: TOOLING_DIRECTORIES },
  { target: [...LAYERS.slice(0, -1), "services"], from: "functions", except: ["domain"] },
];

const DEVICE_PACKAGES = {
  regex: "^(firebase|expo$|expo-(?!status-bar$|image$)|@react-native-|react-native-webview)",
  message: "Import Firebase and device APIs in services/ only.",
};

const UI_PACKAGES = {
  regex: "^(react|@react-|@expo/|formik)",
  message: "lib/ and functions/ must load in plain Node.",
};

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "crypto", property: "getRandomValues" },
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "DisplayNames", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

export default defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/"] },
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaVersion: "latest" } },
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-empty": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
    },
    settings: {
      // This resolver reads the "exports" field of packages, which the default one does not.
      "import/resolver": { typescript: true },
      "import/ignore": ["node_modules"],
    },
  },
  {
    files: ["{app,components,hooks,providers,lib,services,widgets,functions/domain}/**/*.{js,jsx}"],
    rules: {
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-globals": ["error", "__DEV__", "Buffer"],
    },
  },
  {
    files: ["{app,components,hooks,providers}/**/*.{js,jsx}"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEVICE_PACKAGES] }] },
  },
  {
    files: ["{lib,functions/domain}/**/*.js"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEVICE_PACKAGES, UI_PACKAGES] }] },
  },
  {
    files: ["{dev,tests,bench,functions}/**/*.{js,jsx}", "**/*.cjs"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["{tests,bench}/**/*.jsx", "tests/support/jest/**"],
    languageOptions: { globals: globals.jest },
  },
]);
