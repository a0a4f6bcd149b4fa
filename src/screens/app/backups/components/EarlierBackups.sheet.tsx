import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { findDamagedFile } from '@/services/backups/recovery.service';
import type { StoredBackup } from '@/services/backups/storedBackups.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { FilePath } from '@/types/files.types';
import { BackupList } from './BackupList';

export function EarlierBackupsSheet({ onPick }: { onPick: (backup: StoredBackup) => void }) {
  const { files } = useApp().device;
  const close = useCloseSheet();
  const attempt = useAttempt();
  const damagedFile = useRead(findDamagedFile);

  function pick(backup: StoredBackup) {
    close();
    onPick(backup);
  }

  const share = (path: FilePath) =>
    attempt(() => files.share(path, 'application/vnd.sqlite3'), { failure: 'It wasn’t shared' });

  return (
    <Sheet title="Earlier backups">
      <BackupList onPick={pick} />
      <RowGroup>
        {damagedFile && (
          <Row
            icon={TriangleAlert}
            title="The damaged data"
            detail="Share the file with someone who can repair it"
            onPress={() => share(damagedFile)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
