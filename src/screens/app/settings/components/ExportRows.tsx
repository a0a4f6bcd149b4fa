import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import { ChoiceSheet } from '@/components/overlays/Choice.sheet';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { useBackups } from '@/screens/app/backups/hooks/useBackups';
import { ProRow } from '@/screens/app/pro/components/ProRow';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { exportCsv, exportForAi, isBackupExportFree } from '@/services/exports/export.service';
import { useApp } from '@/stores/useApp';
import type { SettingProps } from './settingProps';

const EXPORTING = { failure: 'The export failed' };

const PERIODS = [
  ...[7, 30, 90, 365].map((days) => ({ value: days, title: `Last ${days} days` })),
  { value: null, title: 'Everything' },
];

export function ImportRow({ title }: SettingProps) {
  const navigation = useNavigation();
  return (
    <Row
      icon={FileUp}
      title={title}
      detail="From another app or a spreadsheet"
      onPress={() => navigation.navigate('Import')}
    />
  );
}

export function ExportBackupRow({ title }: SettingProps) {
  const app = useApp();
  const { exportFile } = useBackups();
  const row = {
    icon: Share,
    title,
    detail: 'Everything, in one file',
    onPress: exportFile,
  };
  return isBackupExportFree(app) ? <Row {...row} /> : <ProRow feature="exports" {...row} />;
}

export function ExportCsvRow({ title }: SettingProps) {
  const app = useApp();
  const attempt = useAttempt();
  return (
    <ProRow
      feature="exports"
      icon={Sheet}
      title={title}
      detail="For a spreadsheet"
      onPress={() => attempt(() => exportCsv(app), EXPORTING)}
    />
  );
}

export function ExportForAiRow({ title }: SettingProps) {
  const app = useApp();
  const picker = useSheet();
  const attempt = useAttempt();

  return (
    <>
      <ProRow
        feature="exports"
        icon="sparkles"
        title={title}
        detail="Text to paste where you like"
        onPress={picker.open}
      />
      <SheetModal {...picker}>
        <ChoiceSheet
          title={title}
          detail="Logs and notes, with no photos or coordinates. Awhile sends it nowhere."
          choices={PERIODS}
          onChoose={(days) => attempt(() => exportForAi(app, days), EXPORTING)}
        />
      </SheetModal>
    </>
  );
}
