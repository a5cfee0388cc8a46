// Runs inside the emulators. Each module in scenes/ exports `scenes`, an array of
// `{ name, account, open(driver) }`; `name` starts with the route's name.
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";

import sirv from "sirv";
import { globSync } from "tinyglobby";

import { groupItems } from "../../lib/collections.js";
import { LANGUAGES } from "../../lib/i18n/createI18n.js";
import { launchChromium } from "../chromium.js";
import { seedEmulators } from "../demo/seedEmulators.js";
import { DEMO_LOGIN, EMPTY_LOGIN, NEW_LOGIN } from "../logins.js";
import { createDriver } from "./driver.js";

const LOGINS_BY_ACCOUNT = {
  filled: DEMO_LOGIN,
  empty: EMPTY_LOGIN,
  // A separate browser profile, because the lock stays on after its scene.
  locked: EMPTY_LOGIN,
  new: NEW_LOGIN,
  signedOut: null,
};
const ANIMATION_MS = 350;
const STEP_TIMEOUT_MS = 10_000;
const SIGN_IN_TIMEOUT_MS = 90_000;

const options = JSON.parse(process.env.SCREENSHOT_OPTIONS);

async function loadScenes() {
  const modulePaths = globSync("scenes/*.js", { cwd: import.meta.dirname, absolute: true }).sort();
  const modules = await Promise.all(modulePaths.map((modulePath) => import(modulePath)));
  return modules
    .flatMap(({ scenes }) => scenes)
    .filter(({ name }) => new RegExp(options.only).test(name));
}

async function signIn({ t, page, fillField, tapControl }, { email, password }) {
  await fillField(t("common.email"), email);
  await fillField(t("common.password"), password);
  await tapControl(t("auth.signIn"));
  const readyText = page.getByText(t("documents.new.quote")).or(page.getByText(t("setup.submit")));
  await readyText.waitFor({ timeout: SIGN_IN_TIMEOUT_MS });
}

async function captureScene(driver, scene, language) {
  const { page } = driver;
  await page.goto("/");
  await page.getByRole("heading").first().waitFor();
  await scene.open?.(driver);
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_MS);
    const fileName = `${scene.name}.${scene.account}.${language}.${colorScheme}.png`;
    await page.screenshot({ path: path.join(options.outputDirectory, fileName) });
  }
}

function reportFailure(label, error) {
  console.error(`${label}: ${error.stack}`);
  process.exitCode = 1;
}

async function assertRoutesHaveScenes(browser, baseURL, scenes) {
  const page = await browser.newPage();
  await page.goto(baseURL);
  const routeNames = await page.evaluate(() => globalThis.stackRouteNames);
  await page.close();
  const coveredNames = new Set(scenes.map(({ name }) => name.split("-")[0]));
  const missingNames = routeNames.filter((name) => !coveredNames.has(name));
  if (missingNames.length > 0)
    throw new Error(`Routes without a scene: ${missingNames.join(", ")}`);
}

async function captureLanguage(browser, baseURL, scenes, language) {
  const [width, height] = options.size.split("x").map(Number);
  for (const [account, accountScenes] of groupItems(scenes, (scene) => scene.account)) {
    const page = await browser.newPage({
      baseURL,
      locale: language,
      timezoneId: "Europe/Paris",
      viewport: { width, height },
    });
    page.on("pageerror", (error) => reportFailure("Uncaught error", error));
    page.on("console", (message) => {
      if (message.text().startsWith("Missing message"))
        reportFailure(language, new Error(message.text()));
    });
    const driver = createDriver(page, language);
    await page.goto("/");
    if (LOGINS_BY_ACCOUNT[account]) await signIn(driver, LOGINS_BY_ACCOUNT[account]);
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    for (const scene of accountScenes) {
      await captureScene(driver, scene, language).catch((error) =>
        reportFailure(scene.name, error),
      );
    }
    await page.close();
  }
}

await seedEmulators();
const scenes = await loadScenes();
const server = createServer(sirv(options.bundleDirectory, { single: true })).listen(0, "127.0.0.1");
await once(server, "listening");
const browser = await launchChromium();
try {
  const baseURL = `http://127.0.0.1:${server.address().port}`;
  if (!options.only) await assertRoutesHaveScenes(browser, baseURL, scenes);
  const languages = options.language ? [options.language] : LANGUAGES;
  await Promise.all(
    languages.map((language) => captureLanguage(browser, baseURL, scenes, language)),
  );
} finally {
  await browser.close();
  server.close();
}
