import { SIZE } from '@/constants/theme';

/** Tracks measured row heights by id. A row that has not been rendered counts as one touch target. */
export function createRowMetrics() {
  const heightsById = new Map<string, number>();
  let headerHeight = 0;
  let cache: { ids: ArrayLike<string>; offsets: number[] } | undefined;

  const getRowHeight = (id: string | undefined) => heightsById.get(id ?? '') ?? SIZE.touch;

  function getOffsets(ids: ArrayLike<string>): number[] {
    if (cache?.ids === ids) return cache.offsets;
    const offsets = [0];
    for (let index = 0; index < ids.length; index++)
      offsets.push((offsets[index] ?? 0) + getRowHeight(ids[index]));
    cache = { ids, offsets };
    return offsets;
  }

  return {
    getRowHeight,
    setRowHeight(id: string, height: number) {
      // A hidden screen can report a height of 0.
      if (height === 0 || height === getRowHeight(id)) return;
      heightsById.set(id, height);
      cache = undefined;
    },
    setHeaderHeight(height: number) {
      headerHeight = height || headerHeight;
    },
    /** For `FlatList`, which can then scroll to a row that it has never rendered. */
    getItemLayout: (ids: ArrayLike<string> | null | undefined, index: number) => ({
      index,
      length: getRowHeight(ids?.[index]),
      offset: headerHeight + (getOffsets(ids ?? [])[index] ?? 0),
    }),
  };
}
