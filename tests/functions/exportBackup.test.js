import assert from "node:assert/strict";
import { test } from "node:test";

import { createExportBackupHandler } from "../../functions/exportBackup.js";
import { createFakeClock } from "../support/fakes/clock.js";

function createHandler({ bucketName = "alidade-backups", finishExport = async () => {} } = {}) {
  const requests = [];
  const createAdminClient = () => ({
    getProjectId: async () => "alidade",
    databasePath: (project, database) => `projects/${project}/databases/${database}`,
    async exportDocuments(request) {
      requests.push(request);
      return [{ promise: finishExport }];
    },
    close: async () => {},
  });
  const clock = createFakeClock();
  return {
    requests,
    runExport: createExportBackupHandler({ createAdminClient, bucketName, clock }),
  };
}

test("exports every collection under a dated prefix", async () => {
  const { requests, runExport } = createHandler();

  await runExport();

  assert.deepEqual(requests, [
    {
      name: "projects/alidade/databases/(default)",
      outputUriPrefix: "gs://alidade-backups/2027-01-08T09:00:00.000Z",
    },
  ]);
});

test("fails when the export fails after it started", async () => {
  const { runExport } = createHandler({ finishExport: () => Promise.reject(new Error("denied")) });

  await assert.rejects(runExport(), /denied/);
});

test("names the missing bucket setting", async () => {
  await assert.rejects(createHandler({ bucketName: "" }).runExport(), /BACKUP_BUCKET/);
});
