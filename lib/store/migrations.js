import { ServiceError } from "../errors.js";

/**
 * `MIGRATIONS[n]` is a function `(table, row) => row` from schema version n + 1 to n + 2. Every
 * stored value carries its version and is migrated when read, so an upgrade has no write to lose.
 */
export const MIGRATIONS = [];

export function getSchemaVersion(migrations) {
  return migrations.length + 1;
}

function applyMigration(migration, table, row) {
  if (table === "pendingIssues") return migration("documents", row);
  if (table !== "syncOps") return migration(table, row);
  return migration(table, {
    ...row,
    payload: migration(row.op === "delete" ? "tombstones" : row.table, row.payload),
    linkedWrites: row.linkedWrites.map((write) => ({
      ...write,
      row: migration(write.table, write.row),
    })),
  });
}

/** Returns the migrations that a value stored at `version` still needs. */
export function listPendingMigrations(migrations, version) {
  const schemaVersion = getSchemaVersion(migrations);
  if (version > schemaVersion) {
    const detail = `stored version ${version} exceeds supported version ${schemaVersion}`;
    throw new ServiceError("storageVersionTooNew", { detail });
  }
  return migrations.slice(version - 1);
}

/** Applies `migrations` to `row`, and to the rows that a queued request embeds. */
export function migrateRow(migrations, table, row) {
  return migrations.reduce((result, migration) => applyMigration(migration, table, result), row);
}
