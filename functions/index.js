import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { setGlobalOptions } from "firebase-functions/options";

import { defineCallable } from "./callable.js";
import { FUNCTIONS_REGION } from "./domain/regions.js";
import { createIssueNumberHandler } from "./issueNumber.js";

setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 10 });

const dependencies = {
  firestore: getFirestore(initializeApp()),
  clock: { getNow: () => new Date() },
};

export const issueNumber = defineCallable(createIssueNumberHandler(dependencies));
