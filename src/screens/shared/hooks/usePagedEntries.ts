import { dequal } from 'dequal';
import { useState } from 'react';
import { listEntries, PAGE_SIZE } from '@/services/timeline/timeline.service';
import { useApp } from '@/stores/useApp';
import { useRevision } from '@/stores/useRead';
import type { LogFilter } from '@/types/log.types';

/** Logs a page at a time. After a change, as many are read again, so the list keeps its place. */
export function usePagedEntries(filter: LogFilter) {
  const app = useApp();
  const revision = useRevision();
  const read = (limit: number) => ({
    filter,
    revision,
    limit,
    entries: listEntries(app, filter, limit),
  });
  const [loaded, setLoaded] = useState(() => read(PAGE_SIZE));

  if (!dequal(loaded.filter, filter)) setLoaded(read(PAGE_SIZE));
  else if (loaded.revision !== revision) setLoaded(read(loaded.limit));

  function loadMore() {
    const { entries, limit } = loaded;
    if (entries.length < limit) return;
    const page = listEntries(app, filter, PAGE_SIZE, entries.at(-1));
    setLoaded({ ...loaded, limit: limit + PAGE_SIZE, entries: [...entries, ...page] });
  }

  return { entries: loaded.entries, loadMore };
}
