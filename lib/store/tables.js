/** Synced tables whose rows are never updated or deleted. */
export const CREATE_ONLY_TABLES = ["quoteSignatures", "payments", "ledgerEntries"];

/** Tables that the phone writes and pushes. */
export const PUSHED_TABLES = [
  "business",
  "contacts",
  "templates",
  "documents",
  "quoteDecisions",
  ...CREATE_ONLY_TABLES,
  "paymentReminders",
  "declarations",
  "followUps",
  "missions",
  "phases",
  "deliverables",
  "tasks",
  "timeEntries",
  "events",
  "sops",
  "sopImages",
];

/** Tables that the phone pulls, in pull order: a row follows the rows that it refers to. */
export const PULLED_TABLES = [...PUSHED_TABLES, "counters", "calendarFeed", "tombstones"];

/** Tables that never leave the phone. */
export const DEVICE_TABLES = [
  "syncOps",
  "syncCursors",
  "syncNotices",
  "pendingIssues",
  "deviceState",
  "mediaFiles",
];

export const ALL_TABLES = [...PULLED_TABLES, ...DEVICE_TABLES];
