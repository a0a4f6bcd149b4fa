import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { IconButton } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { Input } from '@/components/fields/Input';
import { Icon, IconChip } from '@/components/Icon';
import { Text } from '@/components/Text';
import { moveBy } from '@/lib/collections';
import { describeLeftOut } from '@/lib/routines/routineText';
import { isLeftOut } from '@/services/items/itemState.service';
import {
  listStepMembers,
  type RoutineDraft,
  type StepDraft,
  stepKey,
} from '@/services/routines/routineDraft.service';
import { useRead } from '@/stores/useRead';

interface StepCardProps {
  step: StepDraft;
  control: Control<RoutineDraft>;
}

export function StepCard({ step, control }: StepCardProps) {
  const steps = useController({ control, name: 'steps' }).field;
  const { source, item } = step;
  const index = steps.value.findIndex((other) => stepKey(other) === stepKey(step));
  const members = useRead(listStepMembers, step);
  const isPassedOver = useRead(isLeftOut, stepKey(step));
  const note = source === 'own' ? isPassedOver && describeLeftOut(item) : 'New item';
  const isMeasured =
    Boolean(item.unit) ||
    (source === 'own' && (item.usualAmount !== null || item.asks === 'amount'));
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
      {isMeasured && (
        <View className="flex-row items-center gap-2 pr-2 pb-1.5 pl-9">
          <Input
            label={`Amount of ${item.name}`}
            placeholder="Amount"
            inputMode="decimal"
            className="w-28"
            value={step.amount}
            onChangeText={(amount) => replaceWith([{ ...step, amount }])}
          />
          <Text tone="muted">{item.unit}</Text>
        </View>
      )}
      {step.source === 'own' && members.length > 0 && (
        <View className="p-2">
          <ChipRow>
            {members.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === step.memberId}
                onPress={() => replaceWith([{ ...step, memberId: id }])}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}
