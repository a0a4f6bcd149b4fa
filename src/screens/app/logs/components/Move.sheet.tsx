import { DeletedSheet } from '@/screens/shared/components/Deleted';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { moveLogs } from '@/services/logs/logging.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import { EarlierSheet } from './Earlier.sheet';

/** Earlier, for the logs of the tap that the toast shows. */
export function MoveSheet({ logIds, moves }: SheetParams['Earlier']) {
  const app = useApp();
  const entries = useRead(listEntries, { ids: logIds });
  if (entries.length === 0) return <DeletedSheet />;

  return (
    <EarlierSheet
      title={moves === 'endAt' ? 'When did it end?' : 'When was it?'}
      detail={entries
        .map((entry) => entry.itemName)
        .reverse()
        .join(', ')}
      onPick={(at) => moveLogs(app, logIds, at, moves)}
    />
  );
}
