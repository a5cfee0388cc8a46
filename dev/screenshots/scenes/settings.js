function openSettings({ t, tapControl }) {
  return tapControl(t("cockpit.settings"));
}

async function openRow(driver, routeName) {
  await openSettings(driver);
  await driver.tapControl(driver.t(`settings.rows.${routeName}.title`));
}

export const scenes = [
  { name: "Settings", account: "filled", open: openSettings },
  {
    name: "Settings-end",
    account: "filled",
    async open(driver) {
      await openSettings(driver);
      await driver.scrollContent(2000);
    },
  },
  {
    name: "BusinessDetails",
    account: "filled",
    open: (driver) => openRow(driver, "BusinessDetails"),
  },
  { name: "Privacy", account: "filled", open: (driver) => openRow(driver, "Privacy") },
  {
    name: "Lock",
    account: "locked",
    async open(driver) {
      const { t, page, tapControl } = driver;
      await openSettings(driver);
      await tapControl(t("settings.lock.title"));
      await page.getByRole("switch", { checked: true }).waitFor();
      await page.evaluate(() => {
        Object.defineProperty(document, "visibilityState", { value: "hidden" });
        document.dispatchEvent(new Event("visibilitychange"));
      });
    },
  },
];
