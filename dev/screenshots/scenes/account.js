import { getShardIndex } from "../../../lib/store/table.js";
import { buildUpsertOp } from "../../../lib/sync/syncOps.js";

// The rules refuse these incomplete rows.
const REFUSED_OPS = [
  { table: "tasks", row: { id: "refused", title: "Préparer la réunion de lancement" } },
  { table: "contacts", row: { id: "refused", name: "Hélène Roussel" } },
].map((write) => buildUpsertOp([write]));

async function openSettingsRow({ t, tapControl }, routeName) {
  await tapControl(t("cockpit.settings"));
  await tapControl(new RegExp(`^${t(`settings.rows.${routeName}.title`)}`));
}

/** Runs in the page, at the next load only. Later scenes find the storage as it was. */
function replaceShards({ marker, textsByKey }) {
  if (sessionStorage.getItem(marker)) return;
  sessionStorage.setItem(marker, "done");
  const originalValues = { ...localStorage };
  const { uid } = JSON.parse(localStorage.getItem("alidade/v1/session"));
  for (const [key, text] of Object.entries(textsByKey)) {
    localStorage.setItem(`alidade/v1/${uid}/${key}`, text);
  }
  addEventListener("pagehide", () => {
    localStorage.clear();
    Object.assign(localStorage, originalValues);
  });
}

async function reloadWithShards({ page }, textsByKey) {
  await page.addInitScript(replaceShards, { marker: crypto.randomUUID(), textsByKey });
  await page.reload();
}

export const scenes = [
  {
    name: "SyncStatus",
    account: "filled",
    open: (driver) => openSettingsRow(driver, "SyncStatus"),
  },
  {
    name: "SyncStatus-failed",
    account: "empty",
    async open(driver) {
      const entries = REFUSED_OPS.map((syncOp) => [
        `syncOps/${getShardIndex(syncOp.id)}`,
        JSON.stringify({ version: 1, items: [syncOp] }),
      ]);
      await reloadWithShards(driver, Object.fromEntries(entries));
      await driver.tapControl(new RegExp(driver.t("sync.failed", { count: 2 })));
    },
  },
  {
    name: "StorageFailure",
    account: "empty",
    async open(driver) {
      await reloadWithShards(driver, { "tasks/0": "{" });
      await driver.page.getByText(driver.t("account.failure.storageTitle")).waitFor();
    },
  },
  { name: "SyncStatus", account: "empty", open: (driver) => openSettingsRow(driver, "SyncStatus") },
  {
    name: "DeleteAccount",
    account: "filled",
    open: (driver) => openSettingsRow(driver, "DeleteAccount"),
  },
];
