import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, v1 } from "firebase-admin/firestore";
import { onRequest } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { setGlobalOptions } from "firebase-functions/options";
import { onSchedule } from "firebase-functions/scheduler";

import { defineCallable } from "./callable.js";
import { DEFAULT_TIME_ZONE } from "./domain/dates.js";
import { FUNCTIONS_REGION } from "./domain/regions.js";
import { createEraseAccountHandler, createFinishErasuresHandler } from "./eraseAccount.js";
import { createExportBackupHandler } from "./exportBackup.js";
import { createIssueNumberHandler } from "./issueNumber.js";
import { createServeCalendarFeedHandler } from "./serveCalendarFeed.js";
import { createServeMediaHandler } from "./serveMedia.js";
import { createSetCalendarFeedTokenHandler } from "./setCalendarFeedToken.js";
import { createUpdateDocumentStatusesHandler } from "./updateDocumentStatuses.js";

setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 10 });

const app = initializeApp();
const dependencies = {
  auth: getAuth(app),
  firestore: getFirestore(app),
  clock: { getNow: () => new Date() },
  logger,
};

function defineSchedule(schedule, handler) {
  const options = { schedule, timeZone: DEFAULT_TIME_ZONE, timeoutSeconds: 1800, retryCount: 3 };
  return onSchedule(options, handler);
}

export const issueNumber = defineCallable(createIssueNumberHandler(dependencies));

// A request holds a few copies of its image, and the default is 80 requests in 256 MiB.
export const serveMedia = onRequest(
  { memory: "512MiB", concurrency: 16 },
  createServeMediaHandler(dependencies),
);

export const serveCalendarFeed = onRequest(createServeCalendarFeedHandler(dependencies));

export const setCalendarFeedToken = defineCallable(createSetCalendarFeedTokenHandler(dependencies));

export const eraseAccount = defineCallable(createEraseAccountHandler(dependencies), {
  timeoutSeconds: 540,
});

export const finishErasures = defineSchedule(
  "45 * * * *",
  createFinishErasuresHandler(dependencies),
);

export const updateDocumentStatuses = defineSchedule(
  "5 0 * * *",
  createUpdateDocumentStatusesHandler(dependencies),
);

export const exportBackup = defineSchedule(
  "0 4 * * *",
  createExportBackupHandler({
    clock: dependencies.clock,
    bucketName: process.env.BACKUP_BUCKET,
    // Created on use, because the client looks for cloud credentials, which the emulator lacks.
    createAdminClient: () => new v1.FirestoreAdminClient(),
  }),
);
