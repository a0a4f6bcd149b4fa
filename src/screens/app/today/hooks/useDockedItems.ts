import { useToast } from 'heroui-native/toast';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Item } from '@/types/item.types';

/** Covers the moment between a stop and its toast, and between one toast and the next. */
const GRACE_MS = 600;

/** The running items. One that stops keeps its place until its toast has gone, so no Stop moves. */
export function useDockedItems(running: Item[]): Item[] {
  const { isToastVisible } = useToast();
  const [docked, setDocked] = useState(running);

  const byId = new Map([...docked, ...running].map((item) => [item.id, item]));
  const items = [...byId.values()];
  if (items.length > docked.length) setDocked(items);

  const dropStopped = useEffectEvent(() =>
    setDocked(items.filter((item) => running.includes(item))),
  );
  const hasStopped = items.length > running.length;
  useEffect(() => {
    if (!hasStopped || isToastVisible) return;
    const timer = setTimeout(() => dropStopped(), GRACE_MS);
    return () => clearTimeout(timer);
  }, [hasStopped, isToastVisible]);

  return items;
}
