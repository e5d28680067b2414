import { shareOf } from './numbers';

const EDGE_SIZE = 72;
const MAX_SCROLL_STEP = 16;

/** Returns the index of a row dragged by `offset`. It passes each neighbour at half its height. */
export function findDropIndex(
  rowHeights: readonly number[],
  fromIndex: number,
  offset: number,
): number {
  const step = offset < 0 ? -1 : 1;
  let index = fromIndex;
  let remaining = Math.abs(offset);
  while (remaining > (rowHeights[index + step] ?? Infinity) / 2) {
    index += step;
    remaining -= rowHeights[index] ?? 0;
  }
  return index;
}

/** Returns the signed scroll distance per frame for a `pointer` near the viewport's edges. */
export function getAutoScrollStep(
  pointer: number,
  viewportStart: number,
  viewportEnd: number,
): number {
  const startProximity = shareOf(viewportStart + EDGE_SIZE - pointer, EDGE_SIZE);
  const endProximity = shareOf(pointer - (viewportEnd - EDGE_SIZE), EDGE_SIZE);
  return Math.round((endProximity - startProximity) * MAX_SCROLL_STEP);
}
