import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { SheetModal } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { EarlierBackupsSheet } from '@/screens/app/backups/components/EarlierBackups.sheet';
import { useRestore } from '@/screens/app/backups/hooks/useRestore';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useGoToToday } from '@/screens/shared/hooks/useGoToToday';
import { backUp } from '@/services/backups/backup.service';
import { listStoredBackups, type StoredBackup } from '@/services/backups/restore.service';
import { useApp, useSetting } from '@/stores/useApp';
import { useMomentFormat } from '@/stores/useClock';
import type { SettingProps } from './settingProps';

export function BackUpRow({ title }: SettingProps) {
  const app = useApp();
  const attempt = useAttempt();
  const formatWhen = useMomentFormat();
  const lastAt = useSetting('lastBackupAt');
  const failure = useSetting('backupFailure');

  const last = lastAt === null ? 'No backup yet' : `Last backup ${formatWhen(lastAt)}`;
  const where =
    app.device.platform === 'ios' ? 'Daily, inside the app' : 'Daily, to Download/Awhile';
  return (
    <Row
      icon={Archive}
      title={title}
      detail={`${last}\n${failure === null ? where : `The backup failed. ${failure.why}`}`}
      detailTone={failure === null ? 'muted' : 'warning'}
      onPress={() => attempt(() => backUp(app))}
    />
  );
}

export function RestoreRow({ title }: SettingProps) {
  const restore = useRestore(useGoToToday());
  return (
    <Row
      icon={ArchiveRestore}
      title={title}
      detail="From a backup file"
      onPress={() => restore('pickFile')}
    />
  );
}

export function EarlierBackupsRow({ title }: SettingProps) {
  const app = useApp();
  const [backups, setBackups] = useState<StoredBackup[] | null>(null);
  const attempt = useAttempt();
  const restore = useRestore(useGoToToday());

  const open = async () => setBackups(await listStoredBackups(app));
  return (
    <>
      <Row
        icon={Undo}
        title={title}
        detail="Go back a day, or undo a restore"
        onPress={() => attempt(open)}
      />
      {backups && (
        <SheetModal close={() => setBackups(null)}>
          <EarlierBackupsSheet backups={backups} onPick={restore} />
        </SheetModal>
      )}
    </>
  );
}
