function openList({ t, tapControl }) {
  return tapControl(t("sops.title"));
}

/** Returns a scene's `open`, which opens the SOP matching `title` and then runs `action`. */
function createOpener(title, action) {
  return async (driver) => {
    await openList(driver);
    await driver.page.getByText(title).click();
    await action?.(driver);
  };
}

const SURVEY = /^Relevé photogrammétrique par drone/;
const MAP_CHECK = /^Contrôle d’une carte/;

export const scenes = [
  { name: "Sops", account: "empty", open: openList },
  { name: "Sops", account: "filled", open: openList },
  { name: "Sop", account: "filled", open: createOpener(SURVEY) },
  {
    name: "Sop-gallery",
    account: "filled",
    open: createOpener(MAP_CHECK, ({ scrollContent }) => scrollContent(2000)),
  },
  {
    name: "SopEditor",
    account: "empty",
    async open(driver) {
      await openList(driver);
      await driver.tapControl(driver.t("sops.new"));
    },
  },
  {
    name: "SopEditor",
    account: "filled",
    open: createOpener(SURVEY, async ({ t, page, tapControl }) => {
      await tapControl(t("common.edit"));
      await page.getByRole("textbox").getByText("la veille").click();
    }),
  },
  {
    name: "SopGallery",
    account: "filled",
    open: createOpener(MAP_CHECK, ({ t, tapControl }) => tapControl(t("sops.gallery.arrange"))),
  },
  {
    name: "SopImage",
    account: "filled",
    open: createOpener(SURVEY, ({ t, tapControl }) =>
      tapControl(t("sops.image.open", { number: 2 })),
    ),
  },
];
