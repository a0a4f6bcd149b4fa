import { DeletedSheet } from '@/screens/shared/components/Deleted';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { placeLogs } from '@/services/places/place.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import { PlacePickerSheet } from './PlacePicker.sheet';

/** Asks for the place of logs that were just saved. */
export function WhereSheet({ logIds }: SheetParams['Where']) {
  const app = useApp();
  const attempt = useAttempt();
  const entries = useRead(listEntries, { ids: logIds });
  if (entries.length === 0) return <DeletedSheet />;

  return (
    <PlacePickerSheet
      detail={`Logged ${entries.map((entry) => entry.itemName).join(', ')}`}
      onPick={(placeId) => attempt(() => placeLogs(app, logIds, placeId))}
    />
  );
}
