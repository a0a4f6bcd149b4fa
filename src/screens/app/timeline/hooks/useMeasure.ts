import { useState } from 'react';
import { listEntries } from '@/services/timeline/timeline.service';
import { useRead } from '@/stores/useRead';

/** The selection is read by id, so it outlives paging and filters, and follows edits. */
export function useMeasure() {
  const [ids, setIds] = useState<string[]>([]);
  const [isTeaching, setIsTeaching] = useState(false);
  const selected = useRead(listEntries, { ids });
  const isOn = isTeaching || selected.length > 0;

  /** The first log stays as the anchor, and a third tap replaces the second. */
  function select(id: string) {
    const kept = ids.filter((other) => other !== id && selected.some((log) => log.id === other));
    setIds(ids.includes(id) ? kept : [...kept.slice(0, 1), id]);
  }

  function toggle() {
    setIsTeaching(!isOn);
    setIds([]);
  }

  return { isOn, selected, select, toggle };
}
