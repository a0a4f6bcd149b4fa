import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { IconButton } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { Icon, IconChip } from '@/components/Icon';
import { Text } from '@/components/Text';
import { moveBy } from '@/lib/collections';
import {
  listStepMembers,
  type RoutineDraft,
  type StepDraft,
} from '@/services/routines/routineDraft.service';
import { useRead } from '@/stores/useRead';

interface StepCardProps {
  step: StepDraft;
  control: Control<RoutineDraft>;
}

export function StepCard({ step, control }: StepCardProps) {
  const steps = useController({ control, name: 'steps' }).field;
  const { source, item } = step;
  const index = steps.value.findIndex((other) => other.item.name === item.name);
  const members = useRead(listStepMembers, step);
  const note = source === 'own' ? item.hidden && 'Hidden, so skipped' : 'New item';
  const replaceWith = (others: StepDraft[]) =>
    steps.onChange(steps.value.flatMap((other, position) => (position === index ? others : other)));

  return (
    <View className="rounded-3xl bg-surface p-1.5">
      <View className="flex-row items-center">
        <Sortable.Handle>
          <View testID="drag-handle" className="flex-row items-center gap-1.5 p-2">
            <Icon icon={GripVertical} tone="muted" />
            <IconChip icon={item.icon} />
          </View>
        </Sortable.Handle>
        <View accessible className="flex-1 px-1">
          <Text variant="label">{item.name}</Text>
          {note && (
            <Text variant="detail" tone="muted">
              {note}
            </Text>
          )}
        </View>
        <IconButton
          isPlain
          icon={ArrowUp}
          label={`Move ${item.name} up`}
          isDisabled={index === 0}
          onPress={() => steps.onChange(moveBy(steps.value, index, -1))}
        />
        <IconButton
          isPlain
          icon={X}
          label={`Remove ${item.name}`}
          onPress={() => replaceWith([])}
        />
      </View>
      {source === 'own' && members.length > 0 && (
        <View className="p-2">
          <ChipRow>
            {members.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === step.memberId}
                onPress={() => replaceWith([{ source, item, memberId: id }])}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}
