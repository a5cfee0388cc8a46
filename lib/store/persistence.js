import { ServiceError } from "../errors.js";
import { createAccountStorage } from "./accountStorage.js";
import { getSchemaVersion, listPendingMigrations, migrateRow, MIGRATIONS } from "./migrations.js";
import { decodeValue, encodeValue } from "./storageFormat.js";
import { applyChanges, getShardIndex, Table } from "./table.js";
import { ALL_TABLES } from "./tables.js";

const JOURNAL_KEY = "journal";

// iOS drops a key whose file it failed to read, so only this count reveals a missing shard. The
// value is short enough to be inlined in iOS's manifest, which makes each write of it save the
// manifest, and with it the new shards' keys.
const SHARD_COUNT_KEY = "shardCount";

export function getShardKey(table, shardIndex) {
  return `${table}/${shardIndex}`;
}

function migrateItem(migrations, key, item) {
  if (key !== JOURNAL_KEY) return migrateRow(migrations, key.split("/")[0], item);
  return { ...item, row: item.row && migrateRow(migrations, item.table, item.row) };
}

function decodeItems(migrations, key, text) {
  const { version, items } = decodeValue(key, text);
  const pending = listPendingMigrations(migrations, version);
  return pending.length > 0 ? items.map((item) => migrateItem(pending, key, item)) : items;
}

function buildTables(itemsByKey) {
  const shardsByTable = {};
  for (const [key, rows] of itemsByKey) {
    const [table, shardIndex] = key.split("/");
    if (key !== JOURNAL_KEY) (shardsByTable[table] ??= [])[shardIndex] = rows;
  }
  return Object.fromEntries(ALL_TABLES.map((name) => [name, new Table(shardsByTable[name])]));
}

/** Maps one account's tables and journal to keys of `storage`. `readState` precedes any write. */
export function createPersistence({ storage, uid, migrations = MIGRATIONS }) {
  const accountStorage = createAccountStorage(storage, uid);
  const version = getSchemaVersion(migrations);
  let shardKeys;
  let storedShardCount;

  return {
    /**
     * Returns the `state` of `tableNames` with the `journal` of an interrupted commit applied.
     * Corrupt and missing values are left out and listed in `errors`. A failed read rejects.
     */
    async readState(tableNames = ALL_TABLES) {
      const itemsByKey = new Map();
      const errors = [];

      function collectValue(key, text) {
        try {
          itemsByKey.set(key, decodeItems(migrations, key, text));
        } catch (error) {
          if (error.code !== "storageCorrupt") throw error;
          errors.push(error);
        }
      }

      storedShardCount = Number(await accountStorage.readValue(SHARD_COUNT_KEY));
      shardKeys = new Set((await accountStorage.listKeys()).filter((key) => key.includes("/")));
      const keys = [...shardKeys].filter((key) => tableNames.includes(key.split("/")[0]));
      await accountStorage.readValues(keys, collectValue);
      const journalText = await accountStorage.readValue(JOURNAL_KEY);
      if (journalText !== null) collectValue(JOURNAL_KEY, journalText);

      const hasMissingShards = shardKeys.size < storedShardCount;
      if (hasMissingShards) {
        const detail = `found ${shardKeys.size} of ${storedShardCount} shards`;
        errors.push(new ServiceError("storageCorrupt", { detail }));
      }
      const journal = itemsByKey.get(JOURNAL_KEY) ?? [];
      return {
        state: applyChanges(buildTables(itemsByKey), journal),
        journal,
        errors,
        readableKeys: [...itemsByKey.keys()],
        /** Tells whether the shard `key` of one of `tableNames` may have held rows now lost. */
        isShardLost: (key) => (shardKeys.has(key) ? !itemsByKey.has(key) : hasMissingShards),
      };
    },

    encodeJournal: (changes) => encodeValue(JOURNAL_KEY, version, changes),

    /** Returns the `[key, text]` entries of the shards of `state` that `changes` touch. */
    encodeShards(state, changes) {
      const shardsByKey = new Map();
      for (const { table, id } of changes) {
        const shardIndex = getShardIndex(id);
        shardsByKey.set(getShardKey(table, shardIndex), state[table].shards[shardIndex]);
      }
      return [...shardsByKey].map(([key, rows]) => [key, encodeValue(key, version, rows)]);
    },

    async writeJournal(text) {
      try {
        await accountStorage.writeValue(JOURNAL_KEY, text);
      } catch (error) {
        // iOS can fail after it wrote the file, which would replay a commit reported as failed.
        await Promise.allSettled([accountStorage.removeValue(JOURNAL_KEY)]);
        throw error;
      }
    },

    /** Writes the shards of the journaled commit, then removes the journal. */
    async writeCheckpoint(shardEntries) {
      await accountStorage.writeValues(shardEntries);
      shardEntries.forEach(([key]) => shardKeys.add(key));
      if (shardKeys.size !== storedShardCount) {
        await accountStorage.writeValue(SHARD_COUNT_KEY, String(shardKeys.size));
        storedShardCount = shardKeys.size;
      }
      await accountStorage.removeValue(JOURNAL_KEY);
    },
  };
}
