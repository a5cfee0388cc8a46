/** Opens the agenda. The phone remembers the view and the heatmap, so both are always set. */
async function openAgenda({ t, page, tapControl }, view, isHeatmap = false) {
  await tapControl(t("common.tabs.Agenda.full"));
  await tapControl(t(`agenda.views.${view}`));
  await page.getByRole("switch", { name: t("agenda.heatmap") }).setChecked(isHeatmap);
}

function defineAgendaScene(name, account, view, listControlNames = () => []) {
  async function open(driver) {
    await openAgenda(driver, view, name.endsWith("heatmap"));
    for (const controlName of listControlNames(driver.t)) await driver.tapControl(controlName);
  }
  return { name, account, open };
}

async function openSetting({ t, tapControl }, routeName) {
  await tapControl(t("cockpit.settings"));
  await tapControl(new RegExp(`^${t(`settings.rows.${routeName}.title`)}`));
}

const SERIES_TITLE = /^Plan de la semaine/;

export const scenes = [
  ...["empty", "filled"].flatMap((account) =>
    ["day", "week", "month"].map((view) => defineAgendaScene(`Agenda-${view}`, account, view)),
  ),
  defineAgendaScene("Agenda-month-heatmap", "filled", "month"),
  defineAgendaScene("Agenda-week-heatmap", "filled", "week"),
  defineAgendaScene("Agenda-next-week", "filled", "week", (t) => [t("agenda.next.week")]),
  defineAgendaScene("Agenda-duplicate", "filled", "week", (t) => [t("agenda.duplicate.title")]),
  defineAgendaScene("Event", "empty", "week", (t) => [t("agenda.new")]),
  defineAgendaScene("Event", "filled", "week", () => [SERIES_TITLE]),
  defineAgendaScene("Event-scope", "filled", "week", (t) => [SERIES_TITLE, t("agenda.delete")]),
  defineAgendaScene("Event-imported", "filled", "week", () => [/^Prise de contact/]),
  {
    name: "Event-end",
    account: "filled",
    async open(driver) {
      await openAgenda(driver, "week");
      await driver.tapControl(/^Comité de suivi/);
      await driver.tapControl(driver.t("agenda.repeat.label"));
      await driver.tapControl(driver.t("agenda.repeat.frequencies.monthly"));
      await driver.scrollContent(2000);
    },
  },
  {
    name: "ReminderSettings",
    account: "empty",
    open: (driver) => openSetting(driver, "ReminderSettings"),
  },
  { name: "CalendarSync", account: "empty", open: (driver) => openSetting(driver, "CalendarSync") },
  {
    name: "CalendarSync",
    account: "filled",
    async open(driver) {
      const { t, page } = driver;
      await openSetting(driver, "CalendarSync");
      const feedSwitch = page.getByRole("switch", { name: t("calendarSync.feed.enable") });
      if (!(await feedSwitch.isChecked())) await feedSwitch.click();
      // The first call starts the function's process.
      await page.getByText(t("calendarSync.feed.share")).waitFor({ timeout: 40_000 });
    },
  },
];
