import { View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Transfer } from '@/types/backup.types';

export function TransferProgress({ label, fraction }: Transfer) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="min-h-12 justify-center gap-2"
    >
      <Text variant="strong">{label}…</Text>
      <ProgressBar fraction={fraction} />
    </View>
  );
}
