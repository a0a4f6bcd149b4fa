import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatClock } from '@/lib/time/dateText';
import { useStatus } from '@/stores/useApp';

/** A named time to choose, such as "Noon" or "In an hour", with its clock time. */
export function MomentRow({
  label,
  at,
  onPick,
}: {
  label: string;
  at: number;
  onPick: (at: number) => void;
}) {
  const clock = formatClock(at, useStatus('uses24h'));
  return (
    <Row title={label} trailing={<Text tone="muted">{clock}</Text>} onPress={() => onPick(at)} />
  );
}
