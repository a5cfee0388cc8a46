function openList({ t, tapControl }) {
  return tapControl(t("templates.title"));
}

async function openTemplate(driver) {
  await openList(driver);
  await driver.tapControl(/Études/);
}

export const scenes = [
  { name: "Templates", account: "empty", open: openList },
  { name: "Templates", account: "filled", open: openList },
  {
    name: "Template",
    account: "empty",
    async open(driver) {
      await openList(driver);
      await driver.tapControl(driver.t("templates.new"));
    },
  },
  { name: "Template", account: "filled", open: openTemplate },
  {
    name: "Template-footer",
    account: "filled",
    async open(driver) {
      await openTemplate(driver);
      await driver.scrollContent(2000);
    },
  },
];
