import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ToastFloor } from '@/components/overlays/ToastFloor';
import { Text } from '@/components/Text';
import { formatGap } from '@/lib/time/elapsed';
import { useLogActions } from '@/screens/shared/hooks/useLogActions';
import { useMomentFormat } from '@/stores/useClock';
import type { LogEntry } from '@/types/log.types';

interface MeasureBarProps {
  /** Up to two logs, newest first. */
  selected: LogEntry[];
  onClose: () => void;
}

export function MeasureBar({ selected, onClose }: MeasureBarProps) {
  const { edit } = useLogActions();
  const formatWhen = useMomentFormat();
  const names = selected
    .map((log) => `${log.itemName}, ${formatWhen(log.at, log.offsetMin)}`)
    .reverse();
  const [later, earlier] = selected;

  return (
    <ToastFloor className="mx-3 my-2 flex-row items-center gap-2 rounded-3xl border-2 border-accent/30 bg-accent/10 py-3 pr-2 pl-4">
      <View accessible role="status" aria-live="polite" className="flex-1">
        {later && earlier ? (
          <Text variant="figure">{formatGap(earlier.at, later.at)}</Text>
        ) : (
          <Text className="font-semibold">{later ? 'Tap a second log' : 'Tap two logs'}</Text>
        )}
        <Text variant="detail" numberOfLines={2}>
          {earlier ? names.join(' to ') : 'to see the time between them'}
        </Text>
      </View>
      {later && !earlier && <Chip label="Edit" onPress={() => edit(later.id)} />}
      <IconButton isPlain icon={X} label="Stop measuring" onPress={onClose} />
    </ToastFloor>
  );
}
