import { describeLogged } from '@/lib/items/itemText';
import { joinParts } from '@/lib/text/text';
import { formatGap } from '@/lib/time/elapsed';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { useRunRoutine } from '@/screens/app/routines/hooks/useRunRoutine';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { findItemState } from '@/services/items/itemState.service';
import { findRunningLog, resumeDuration, stopDuration } from '@/services/logs/duration.service';
import { logItem } from '@/services/logs/logging.service';
import { useApp } from '@/stores/useApp';
import type { Item, ListMember } from '@/types/item.types';

/** What tapping and holding an item do, wherever it is shown. */
export function useItemActions() {
  const app = useApp();
  const openSheet = useOpenSheet();
  const attempt = useAttempt();
  const announce = useAnnounceLogs();
  const openItem = useOpenItem();
  const routines = useRunRoutine();

  function logNow(item: Item, member?: ListMember) {
    const log = logItem(app, item.id, { memberId: member?.id });
    const name = joinParts([item.name, member?.name], ': ');
    announce([log], describeLogged({ ...item, name }, log));
  }

  function startOrStop(item: Item) {
    const running = findRunningLog(app, item.id);
    if (!running) return logNow(item);
    announce([stopDuration(app, running)], {
      title: `Stopped ${item.name}`,
      name: `the stop of ${item.name}`,
      describe: ({ at, endAt }) => `Lasted ${formatGap(at, endAt ?? at)}`,
      undo: () => resumeDuration(app, running.id),
      moves: 'endAt',
    });
  }

  function tapBook(book: Item) {
    const { reading, end } = findItemState(app, book.id) ?? {};
    if (end) return openItem(book);
    return reading ? openSheet('Page', { bookId: book.id }) : logNow(book);
  }

  function tap(item: Item) {
    switch (item.kind) {
      case 'item':
        return logNow(item);
      case 'duration':
        return startOrStop(item);
      case 'list':
        return openSheet('Pick', { listId: item.id });
      case 'routine':
        return routines.run(item);
      case 'book':
        return tapBook(item);
    }
  }

  function hold(item: Item) {
    if (!app.settings.getState().knowsHolding) app.settings.setState({ knowsHolding: true });
    if (item.kind === 'list') void openSheet('Mix', { listId: item.id });
    else if (item.kind === 'routine') routines.showSteps(item);
    else openItem(item);
  }

  return {
    tap: (item: Item) => attempt(() => tap(item)),
    logMember: (list: Item, member: ListMember) => attempt(() => logNow(list, member)),
    hold,
  };
}
