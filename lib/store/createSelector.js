import memoizeOne from "memoize-one";

/**
 * Returns `selector(state, ...parameters)`, which calls `compute(...tables, ...parameters)` again
 * only when one of `tableNames` or of the parameters has changed.
 */
export function createSelector(tableNames, compute) {
  const computeOnce = memoizeOne(compute);
  return (state, ...parameters) =>
    computeOnce(...tableNames.map((name) => state[name]), ...parameters);
}
