import { chunkItems } from "../collections.js";
import { getSchemaVersion, listPendingMigrations, migrateRow } from "./migrations.js";
import { decodeValue, encodeValue, getAccountPrefix } from "./storageFormat.js";
import { getShardIndex, Table } from "./table.js";
import { ALL_TABLES } from "./tables.js";

// AsyncStorage's multiGet is quadratic in its key count.
const KEYS_PER_READ = 250;

async function listAccountKeys(storage, uid) {
  const prefix = getAccountPrefix(uid);
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Maps one account's tables and journal to keys of `storage`, which has AsyncStorage's API. */
export function createPersistence({ storage, uid, migrations }) {
  const prefix = getAccountPrefix(uid);
  const journalKey = `${prefix}journal`;
  const version = getSchemaVersion(migrations);

  function decodeItems(key, text, migrateItem) {
    const value = decodeValue(key, text);
    const pending = listPendingMigrations(migrations, value.version);
    return pending.length > 0 ? value.items.map((item) => migrateItem(pending, item)) : value.items;
  }

  return {
    async readTables() {
      const shardKeys = (await listAccountKeys(storage, uid)).filter((key) => key !== journalKey);
      const shardsByTable = {};
      for (const keys of chunkItems(shardKeys, KEYS_PER_READ)) {
        for (const [key, text] of await storage.multiGet(keys)) {
          const [table, shardIndex] = key.slice(prefix.length).split("/");
          shardsByTable[table] ??= [];
          shardsByTable[table][shardIndex] = decodeItems(key, text, (pending, row) =>
            migrateRow(pending, table, row),
          );
        }
      }
      return Object.fromEntries(ALL_TABLES.map((name) => [name, new Table(shardsByTable[name])]));
    },

    /** Returns the changes of an interrupted commit, or an empty array. */
    async readJournal() {
      const text = await storage.getItem(journalKey);
      if (text === null) return [];
      return decodeItems(journalKey, text, (pending, change) => ({
        ...change,
        row: change.row && migrateRow(pending, change.table, change.row),
      }));
    },

    encodeJournal: (changes) => encodeValue(journalKey, version, changes),

    /** Returns the `[key, text]` entries of the shards of `state` that `changes` touch. */
    encodeShards(state, changes) {
      const shardsByKey = new Map();
      for (const { table, id } of changes) {
        const shardIndex = getShardIndex(id);
        shardsByKey.set(`${prefix}${table}/${shardIndex}`, state[table].shards[shardIndex]);
      }
      return [...shardsByKey].map(([key, rows]) => [key, encodeValue(key, version, rows)]);
    },

    writeJournal: (text) => storage.setItem(journalKey, text),

    /** Writes the shards of the journaled commit, then removes the journal. */
    async writeCheckpoint(shardEntries) {
      await storage.multiSet(shardEntries);
      await storage.removeItem(journalKey);
    },
  };
}
