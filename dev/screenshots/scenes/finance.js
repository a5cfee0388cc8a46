/** Returns a scene's `open`, which runs `steps` from the overview. A string is a control's message key. */
function defineSteps(...steps) {
  return async (driver) => {
    for (const step of ["cockpit.tiles.Finance", ...steps]) {
      if (typeof step === "string") await driver.tapControl(new RegExp(`^${driver.t(step)}`));
      else await step(driver);
    }
  };
}

const PREVIOUS_YEAR = "finance.previousPeriod.year";
const LEDGER_STEPS = [PREVIOUS_YEAR, "finance.ledger"];

const scrollBy = (distancePx) => (driver) => driver.scrollContent(distancePx);
const openFirstEntry = ({ tapControl }) => tapControl(/F-\d{4}-\d{4}/);

const STEPS_BY_SCENE = {
  Finance: [],
  "Finance-previous-year": [PREVIOUS_YEAR],
  "Finance-thresholds": [PREVIOUS_YEAR, scrollBy(620)],
  "Finance-end": [PREVIOUS_YEAR, scrollBy(4000)],
  Ledger: LEDGER_STEPS,
  "Ledger-client": [PREVIOUS_YEAR, ({ tapControl }) => tapControl(/\d\s?% .*€/)],
  "Ledger-entry": [...LEDGER_STEPS, openFirstEntry],
  "Ledger-reversal": [...LEDGER_STEPS, openFirstEntry, "finance.reversal.action"],
  "Ledger-receipt": [...LEDGER_STEPS, "finance.receipt.add"],
  "Ledger-export": [...LEDGER_STEPS, "finance.export.title"],
  Declarations: ["declarations.title"],
  "Declarations-regime": ["declarations.title", "declarations.regime.title"],
  ContributionRate: ["declarations.rates.title"],
  "ContributionRate-typed": ["declarations.rates.title", "declarations.rates.enter"],
  "ContributionRate-proposal": [
    "declarations.rates.title",
    "declarations.rates.calculate",
    "declarations.rates.options.hasAcre.label",
  ],
};

function buildScene(name, account) {
  return { name, account, open: defineSteps(...STEPS_BY_SCENE[name]) };
}

export const scenes = [
  ...["Finance", "Ledger", "Declarations", "ContributionRate"].map((name) =>
    buildScene(name, "empty"),
  ),
  ...Object.keys(STEPS_BY_SCENE).map((name) => buildScene(name, "filled")),
];
