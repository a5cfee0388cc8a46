import { groupItems, memoizeByObject } from "../collections.js";

const SHARD_COUNT = 64;

const NO_ROWS = Object.freeze([]);

const getRowsById = memoizeByObject((shard) => new Map(shard.map((row) => [row.id, row])));

/** Part of the stored format: changing this hash moves rows to other storage keys. */
export function getShardIndex(id) {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  }
  return hash % SHARD_COUNT;
}

/**
 * An immutable set of rows. A change copies only the shards that it touches, and a table's identity
 * changes only with its content, so selectors can memoize on it.
 */
export class Table {
  #rows;
  #indexes = new Map();

  /** `shards` is a sparse array of row arrays, indexed by `getShardIndex`. */
  constructor(shards = []) {
    this.shards = Array.from({ length: SHARD_COUNT }, (_, index) => shards[index] ?? NO_ROWS);
  }

  /** Every row, in no particular order. */
  get rows() {
    this.#rows ??= [].concat(...this.shards);
    return this.#rows;
  }

  /** Returns the row with `id`, or undefined. A null `id` stands for an empty reference. */
  get(id) {
    return id ? getRowsById(this.shards[getShardIndex(id)]).get(id) : undefined;
  }

  /** Returns the rows whose `field` equals `value`, from an index built on first use. */
  findRows(field, value) {
    if (!this.#indexes.has(field)) {
      this.#indexes.set(
        field,
        groupItems(this.rows, (row) => row[field]),
      );
    }
    return this.#indexes.get(field).get(value) ?? NO_ROWS;
  }

  /** Returns a table with `{ id, row }` changes applied. A null `row` deletes. */
  applyChanges(changes) {
    const shards = [...this.shards];
    for (const [shardIndex, shardChanges] of groupItems(changes, ({ id }) => getShardIndex(id))) {
      const rowsById = new Map(getRowsById(shards[shardIndex]));
      for (const { id, row } of shardChanges) {
        if (row) rowsById.set(id, row);
        else rowsById.delete(id);
      }
      shards[shardIndex] = [...rowsById.values()];
    }
    return new Table(shards);
  }
}

/** Returns `state`, an object of tables by name, with `{ table, id, row }` changes applied. */
export function applyChanges(state, changes) {
  const nextState = { ...state };
  for (const [table, tableChanges] of groupItems(changes, (change) => change.table)) {
    nextState[table] = state[table].applyChanges(tableChanges);
  }
  return nextState;
}
