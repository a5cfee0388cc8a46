export function selectRow(state, table, id) {
  return state[table].get(id);
}

export function selectRows(state, table, field, value) {
  return state[table].findRows(field, value);
}

export function selectHasRows(state, table) {
  return state[table].shards.some((shard) => shard.length > 0);
}

/** Returns the domain's `reader` over `state`. */
export function createStateReader(state) {
  return {
    getBusiness: () => state.business.rows[0],
    getRow: (table, id) => selectRow(state, table, id),
    findRows: (table, field, value) => selectRows(state, table, field, value),
    findRowsContaining(table, field, values) {
      const valueSet = new Set(values);
      return state[table].rows.filter((row) => row[field]?.some((value) => valueSet.has(value)));
    },
  };
}
