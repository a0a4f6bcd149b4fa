import { logItem } from '@/services/logging.service';
import { useApp } from '@/stores/useApp';
import type { Item } from '@/types/item.types';
import { useAnnounceLogs } from './useAnnounceLogs';
import { useAttempt } from './useAttempt';

/** What tapping an item does, wherever it is shown. */
export function useItemActions() {
  const app = useApp();
  const attempt = useAttempt();
  const announce = useAnnounceLogs();

  return {
    tap: (item: Item) =>
      attempt(() => announce([logItem(app, item.id)], { title: `Logged ${item.name}` })),
  };
}
