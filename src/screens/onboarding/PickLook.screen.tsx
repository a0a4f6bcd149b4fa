import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ToastFloor } from '@/components/overlays/ToastFloor';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { BarePage } from '@/layouts/Bare.layout';
import { TransferProgress } from '@/screens/app/backups/components/TransferProgress';
import { useRestore } from '@/screens/app/backups/hooks/useRestore';
import { ThemePicker } from '@/screens/shared/components/ThemePicker';
import { useStatus } from '@/stores/useApp';
import type { ScreenProps } from '@/types/navigation.types';

export function PickLookScreen({ navigation }: ScreenProps<'PickLook'>) {
  const transfer = useStatus('transfer');
  const next = () => navigation.navigate('AllowReminders');
  const restore = useRestore(next);

  return (
    <BarePage
      footer={
        transfer ? (
          <TransferProgress {...transfer} />
        ) : (
          <ToastFloor className="gap-2 pt-4">
            <Button label="Continue" onPress={next} />
            <Button variant="ghost" label="Restore a backup" onPress={() => restore('pickFile')} />
          </ToastFloor>
        )
      }
    >
      <View className="items-center gap-2 py-2">
        <View className="mb-2 size-18 items-center justify-center rounded-3xl bg-accent">
          <Icon icon={Hourglass} size={38} tone="accent-foreground" />
        </View>
        <Text role="heading" variant="title">
          Awhile
        </Text>
        <Text tone="muted" className="text-center">
          Tap once, and know how long it has been.{'\n'}No account, no cloud.
        </Text>
      </View>
      <Section caption="Pick a look">
        <ThemePicker />
      </Section>
    </BarePage>
  );
}
