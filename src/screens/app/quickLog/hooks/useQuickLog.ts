import { useState } from 'react';
import { describeLogged } from '@/lib/items/itemText';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useGoToToday } from '@/screens/shared/hooks/useGoToToday';
import { addAndLog, findMatches, undoAddAndLog } from '@/services/quickLog/quickLog.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { CatalogEntry, Item, ListMember } from '@/types/item.types';

export function useQuickLog() {
  const app = useApp();
  const attempt = useAttempt();
  const announce = useAnnounceLogs();
  const goToToday = useGoToToday();
  const { tap, logMember } = useItemActions();
  const [text, setText] = useState('');
  const matches = useRead(findMatches, text);

  function logOwn(item: Item, member?: ListMember) {
    goToToday();
    void (member ? logMember(item, member) : tap(item));
  }

  function logNew(entry: CatalogEntry, lastDoneAt?: number) {
    const first = addAndLog(app, entry, lastDoneAt);
    goToToday();
    announce([first.log], {
      ...describeLogged(entry, first.log),
      undo: () => undoAddAndLog(app, first),
    });
  }

  return {
    text,
    setText,
    matches,
    logNew,
    pickOwn: logOwn,
    pickNew: (entry: CatalogEntry) => attempt(() => logNew(entry)),
  };
}
