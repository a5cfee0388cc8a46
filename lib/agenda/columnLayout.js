import { DAY_MINUTES } from "../../functions/domain/wallClock.js";
import { sortAscending } from "../collections.js";

// A shorter block could not show its title.
const MIN_BLOCK_MINUTES = 30;

function toBlock({ occurrence, startMinute, endMinute }) {
  const topMinute = Math.min(startMinute, DAY_MINUTES - MIN_BLOCK_MINUTES);
  const bottomMinute = Math.max(endMinute, topMinute + MIN_BLOCK_MINUTES);
  return { occurrence, topMinute, bottomMinute };
}

/**
 * Lays out one day's segments so that those that overlap are side by side. Returns
 * `{ occurrence, topMinute, bottomMinute, columnIndex, columnCount }` blocks.
 */
export function layOutSegments(segments) {
  const clusters = [];
  for (const block of sortAscending(segments.map(toBlock), ({ topMinute }) => topMinute)) {
    const isFree = (bottomMinute) => bottomMinute <= block.topMinute;
    if (clusters.length === 0 || clusters[clusters.length - 1].columnBottoms.every(isFree)) {
      clusters.push({ columnBottoms: [], blocks: [] });
    }
    const { columnBottoms, blocks } = clusters[clusters.length - 1];
    const freeIndex = columnBottoms.findIndex(isFree);
    const columnIndex = freeIndex === -1 ? columnBottoms.length : freeIndex;
    columnBottoms[columnIndex] = block.bottomMinute;
    blocks.push({ ...block, columnIndex });
  }
  return clusters.flatMap(({ columnBottoms, blocks }) =>
    blocks.map((block) => ({ ...block, columnCount: columnBottoms.length })),
  );
}
