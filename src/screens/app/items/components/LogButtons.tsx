import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '@/components/Button';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { describeLogged } from '@/lib/items/itemText';
import { EarlierSheet } from '@/screens/app/logs/components/Earlier.sheet';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { findRunningLog } from '@/services/logs/duration.service';
import { logItem } from '@/services/logs/logging.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';
import { useItemActions } from '../hooks/useItemActions';

export function LogButtons({ item }: { item: Item }) {
  const app = useApp();
  const navigation = useNavigation();
  const announce = useAnnounceLogs();
  const { tap } = useItemActions();
  const isRunning = useRead(findRunningLog, item.id) !== null;
  const earlier = useSheet();
  const startLabel = item.kind === 'duration' ? 'Start' : 'Log now';

  // A list needs its member, a duration its end and a book its page, which the editor asks for.
  function logAt(at: number) {
    if (item.kind !== 'item') {
      return navigation.navigate('LogEditor', { kind: 'new', itemId: item.id, at });
    }
    const log = logItem(app, item.id, { at });
    announce([log], describeLogged(item, log));
  }

  return (
    <>
      <ButtonRow>
        <Button label={isRunning ? 'Stop' : startLabel} onPress={() => tap(item)} />
        <Button variant="secondary" label="Log earlier" onPress={earlier.open} />
      </ButtonRow>
      <SheetModal {...earlier}>
        <EarlierSheet title="Log earlier" detail={item.name} onPick={logAt} />
      </SheetModal>
    </>
  );
}
