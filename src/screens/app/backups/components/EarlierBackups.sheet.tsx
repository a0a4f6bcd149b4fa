import Archive from 'lucide-react-native/icons/archive';
import Undo from 'lucide-react-native/icons/undo-2';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Hint } from '@/components/Text';
import type { StoredBackup } from '@/services/backups/restore.service';
import { useMomentFormat } from '@/stores/useClock';

const KINDS = {
  safety: { icon: Undo, title: 'Before the last restore' },
  daily: { icon: Archive, title: 'Daily backup' },
};

export function EarlierBackupsSheet({
  backups,
  onPick,
}: {
  backups: StoredBackup[];
  onPick: (backup: StoredBackup) => void;
}) {
  const close = useCloseSheet();
  const formatWhen = useMomentFormat();

  function pick(backup: StoredBackup) {
    close();
    onPick(backup);
  }

  return (
    <Sheet title="Earlier backups">
      <RowGroup>
        {backups.map((backup) => (
          <Row
            key={backup.kind + backup.name}
            {...KINDS[backup.kind]}
            detail={formatWhen(backup.at)}
            onPress={() => pick(backup)}
          />
        ))}
      </RowGroup>
      {backups.length === 0 && (
        <Hint>None yet. For a backup from before a reinstall, use Restore.</Hint>
      )}
    </Sheet>
  );
}
