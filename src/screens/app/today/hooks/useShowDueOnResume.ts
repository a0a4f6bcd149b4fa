import { useRef } from 'react';
import type { PageListHandle } from '@/components/PageList';
import { useOnResume } from '@/screens/shared/hooks/useOnResume';
import { listDue } from '@/services/reminders/reminderFacts.service';
import { useApp } from '@/stores/useApp';

/** Today may have been left scrolled down, with Due out of sight. Returns the ref for its list. */
export function useShowDueOnResume() {
  const app = useApp();
  const list = useRef<PageListHandle>(null);
  useOnResume(() => {
    if (listDue(app).length > 0) list.current?.scrollToTop();
  });
  return list;
}
