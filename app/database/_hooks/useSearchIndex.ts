import { useEffect, useMemo } from 'react';

import { createTimeSlicer } from '@/device/time-slicer';
import { useFormat } from '@/hooks/useFormat';
import { createSearchIndex } from '@/rules/entry-filtering';
import type { Entry, Property } from '@/types/database';

const INDEX_DELAY_MS = 600;
const INDEX_BATCH_SIZE = 100;

/** Fills the index for `entries` in the background, ahead of the first keystroke of a search. */
export function useSearchIndex(properties: readonly Property[], entries: readonly Entry[]) {
  const format = useFormat();
  const searchIndex = useMemo(
    () => createSearchIndex(properties, format.decimalMark()),
    [properties, format],
  );

  useEffect(() => {
    let isCancelled = false;
    const timer = setTimeout(async () => {
      const yieldToEventLoop = createTimeSlicer();
      for (let start = 0; start < entries.length && !isCancelled; start += INDEX_BATCH_SIZE) {
        entries.slice(start, start + INDEX_BATCH_SIZE).forEach(searchIndex);
        await yieldToEventLoop();
      }
    }, INDEX_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [entries, searchIndex]);

  return searchIndex;
}
