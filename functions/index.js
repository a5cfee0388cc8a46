import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { onRequest } from "firebase-functions/https";
import { setGlobalOptions } from "firebase-functions/options";

import { defineCallable } from "./callable.js";
import { FUNCTIONS_REGION } from "./domain/regions.js";
import { createIssueNumberHandler } from "./issueNumber.js";
import { createServeCalendarFeedHandler } from "./serveCalendarFeed.js";
import { createServeMediaHandler } from "./serveMedia.js";
import { createSetCalendarFeedTokenHandler } from "./setCalendarFeedToken.js";

setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 10 });

const app = initializeApp();
const dependencies = {
  auth: getAuth(app),
  firestore: getFirestore(app),
  clock: { getNow: () => new Date() },
};

export const issueNumber = defineCallable(createIssueNumberHandler(dependencies));

export const serveMedia = onRequest(createServeMediaHandler(dependencies));

export const serveCalendarFeed = onRequest(createServeCalendarFeedHandler(dependencies));

export const setCalendarFeedToken = defineCallable(createSetCalendarFeedTokenHandler(dependencies));
