// Usage: node functions/maintenance/reconcileRestore.js PROJECT_ID LOG_FILE
// LOG_FILE is the JSON output of `gcloud logging read`; see docs/deployment.md.
import { readFileSync } from "node:fs";

import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { replayAuditEvents } from "./replayAuditEvents.js";

const [projectId, logFile] = process.argv.slice(2);
if (!logFile) throw new Error("Missing arguments: PROJECT_ID LOG_FILE");

const events = JSON.parse(readFileSync(logFile, "utf8")).map(({ jsonPayload }) => jsonPayload);
await replayAuditEvents(getFirestore(initializeApp({ projectId })), events);
console.log(`Replayed ${events.length} events`);
