import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { type Action, Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ToastFloor } from '@/components/overlays/ToastFloor';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { BarePage } from '@/layouts/Bare.layout';
import { endRecovery, startAfresh } from '@/services/backups/recovery.service';
import { useApp, useSetting, useStatus } from '@/stores/useApp';
import { BackupList } from './components/BackupList';
import { useRestore } from './hooks/useRestore';

/** Takes the app's place when its data cannot be opened, is damaged, or has gone. */
export function RecoveryScreen() {
  const restore = useRestore();
  const { title, message, wayOn } = useProblem();

  return (
    <BarePage
      footer={
        <ToastFloor className="gap-2 pt-4">
          <Button label="Restore from a file" onPress={() => restore('pickFile')} />
          <Button variant="secondary" {...wayOn} />
        </ToastFloor>
      }
    >
      <View className="items-center gap-2 px-2">
        <Icon icon={TriangleAlert} size={48} tone="warning" strokeWidth={1.5} />
        <Text role="heading" variant="subtitle" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      <Section caption="Your backups">
        <BackupList onPick={restore} />
      </Section>
    </BarePage>
  );
}

function useProblem(): { title: string; message: string; wayOn: Action } {
  const app = useApp();
  const openFailure = useStatus('openFailure');
  const isMissing = useSetting('isDataMissing');

  if (openFailure !== null) {
    return {
      title: 'Awhile can’t open your data',
      message: `${openFailure}\nNothing has been deleted, and a restore keeps the file. Don’t uninstall the app.`,
      wayOn: { label: 'Try again', onPress: app.device.restart },
    };
  }
  if (isMissing) {
    return {
      title: 'Your logs are missing',
      message: 'Awhile has had logs on this phone, but found none now. A backup brings them back.',
      wayOn: { label: 'Start afresh', onPress: () => startAfresh(app) },
    };
  }
  return {
    title: 'Your data is damaged',
    message:
      'A backup puts it right, but lacks what you have logged since. The damaged file is kept.',
    wayOn: { label: 'Not now', onPress: () => endRecovery(app) },
  };
}
