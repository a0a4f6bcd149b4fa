import { useState } from 'react';
import { describeLogged } from '@/lib/items/itemText';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useGoToToday } from '@/screens/shared/hooks/useGoToToday';
import { addAndLog, findMatches, undoAddAndLog } from '@/services/quickLog/quickLog.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { CatalogEntry, Item } from '@/types/item.types';

export function useQuickLog() {
  const app = useApp();
  const attempt = useAttempt();
  const announce = useAnnounceLogs();
  const goToToday = useGoToToday();
  const { tap } = useItemActions();
  const [text, setText] = useState('');
  const matches = useRead(findMatches, text);

  function logOwn(item: Item) {
    goToToday();
    void tap(item);
  }

  function logNew(entry: CatalogEntry) {
    const first = addAndLog(app, entry);
    goToToday();
    announce([first.log], {
      title: describeLogged(entry),
      undo: () => undoAddAndLog(app, first),
    });
  }

  return {
    text,
    setText,
    matches,
    pickOwn: logOwn,
    pickNew: (entry: CatalogEntry) => attempt(() => logNew(entry)),
  };
}
