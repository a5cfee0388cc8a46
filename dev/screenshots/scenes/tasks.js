/** Returns the `open` function that taps the To-do tab, then each control named by `messageKeys`. */
function buildOpener(...messageKeys) {
  return async ({ t, tapControl }) => {
    for (const key of ["common.tabs.Tasks.full", ...messageKeys]) await tapControl(t(key));
  };
}

const openTasks = buildOpener();

export const scenes = [
  ...["empty", "filled"].flatMap((account) => [
    { name: "Tasks", account, open: openTasks },
    { name: "Tasks-time", account, open: buildOpener("tasks.views.time") },
  ]),
  { name: "Tasks-done", account: "filled", open: buildOpener("tasks.views.done") },
  {
    name: "Tasks-addTime",
    account: "filled",
    open: buildOpener("tasks.views.time", "tasks.time.new"),
  },
  {
    name: "Tasks-edit",
    account: "filled",
    async open(driver) {
      await openTasks(driver);
      await driver.page.getByText("Classer les notes de frais").last().click();
    },
  },
  { name: "Pomodoro", account: "empty", open: buildOpener("pomodoro.title") },
  {
    name: "Pomodoro-durations",
    account: "empty",
    open: buildOpener("pomodoro.title", "pomodoro.settings.title"),
  },
  {
    name: "Pomodoro",
    account: "filled",
    async open(driver) {
      await openTasks(driver);
      await driver.tapControl(/Pomodoro.*notes de frais/);
    },
  },
  // The timer of the previous scene is still running, so this one also shows the timer bar.
  {
    name: "Tasks-quickAdd",
    account: "filled",
    async open(driver) {
      await openTasks(driver);
      await driver.fillField(driver.t("tasks.new"), "Réserver le train pour Annecy");
    },
  },
];
