function openList({ t, tapControl }) {
  return tapControl(t("cockpit.tiles.Missions"));
}

async function openOverdueMission(driver) {
  await openList(driver);
  await driver.tapControl(new RegExp(driver.t("missions.overdue")));
}

/** Returns a scene that opens the overdue mission, then runs `step(driver)`. */
function buildMissionScene(name, step) {
  return {
    name,
    account: "filled",
    open: (driver) => openOverdueMission(driver).then(() => step(driver)),
  };
}

export const scenes = [
  { name: "Missions", account: "empty", open: openList },
  { name: "Missions", account: "filled", open: openList },
  {
    name: "MissionForm",
    account: "empty",
    async open(driver) {
      await openList(driver);
      await driver.tapControl(driver.t("missions.new"));
    },
  },
  { name: "Mission", account: "filled", open: openOverdueMission },
  buildMissionScene("Mission-activity", ({ scrollContent }) => scrollContent(700)),
  buildMissionScene("Mission-deliverable", ({ t, tapControl }) =>
    tapControl(t("missions.deliverable.new")),
  ),
  buildMissionScene("Mission-phase", ({ page }) =>
    page.getByRole("button", { name: "2. Restitution" }).click(),
  ),
  {
    name: "Mission-planned",
    account: "filled",
    async open(driver) {
      await openList(driver);
      await driver.tapControl(/Atlas des sentiers/);
    },
  },
  {
    name: "Mission-invoiceTime",
    account: "filled",
    async open(driver) {
      await openList(driver);
      await driver.tapControl(/Assistance SIG/);
      await driver.tapControl(driver.t("missions.invoiceTime.title"));
    },
  },
];
