import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Undo from 'lucide-react-native/icons/undo-2';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { describePhotosLeftOut } from '@/lib/backups/backupText';
import { joinParts } from '@/lib/text/text';
import { EarlierBackupsSheet } from '@/screens/app/backups/components/EarlierBackups.sheet';
import { useBackups } from '@/screens/app/backups/hooks/useBackups';
import { useRestore } from '@/screens/app/backups/hooks/useRestore';
import { useGoToToday } from '@/screens/shared/hooks/useGoToToday';
import { useApp, useSetting } from '@/stores/useApp';
import { useMomentFormat } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { SettingProps } from './settingProps';

export function BackUpRow({ title }: SettingProps) {
  const { backUp } = useBackups();
  const formatWhen = useMomentFormat();
  const lastAt = useSetting('lastBackupAt');
  const failure = useSetting('backupFailure');
  const photosLeftOut = useSetting('photosLeftOut');

  const lines = [
    lastAt === null ? 'No backup yet' : `Last backup ${formatWhen(lastAt)}`,
    photosLeftOut > 0 && describePhotosLeftOut(photosLeftOut),
    failure && `The backup failed. ${failure.why}`,
  ];
  return (
    <Row
      icon={Archive}
      title={title}
      detail={joinParts(lines, '\n')}
      detailTone={failure ? 'warning' : 'muted'}
      onPress={backUp}
    />
  );
}

export function BackupFolderRow({ title }: SettingProps) {
  const { backupFolder } = useApp().device;
  const { chooseFolder } = useBackups();
  const name = useRead(backupFolder.name);
  return (
    <Row
      icon="folder"
      title={title}
      detail={name ?? 'None, so backups stay inside the app'}
      onPress={backupFolder.choose && chooseFolder}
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
  const list = useSheet();
  const restore = useRestore(useGoToToday());
  return (
    <>
      <Row
        icon={Undo}
        title={title}
        detail="Go back a day, or undo a restore"
        onPress={list.open}
      />
      <SheetModal {...list}>
        <EarlierBackupsSheet onPick={restore} />
      </SheetModal>
    </>
  );
}
