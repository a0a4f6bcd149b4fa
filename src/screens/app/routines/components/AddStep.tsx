import Plus from 'lucide-react-native/icons/plus';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorLine } from '@/components/fields/Field';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Hint } from '@/components/Text';
import { FREE_SLOTS } from '@/lib/pro/slots';
import { countOf } from '@/lib/text/text';
import { countFreeSlots } from '@/services/pro/plan.service';
import type { RoutineDraft } from '@/services/routines/routineDraft.service';
import { useSetting } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import { AddStepSheet } from './AddStep.sheet';

export function AddStep({ control }: { control: Control<RoutineDraft> }) {
  const { field, fieldState } = useController({ control, name: 'steps' });
  const { value: steps, onChange } = field;
  const picker = useSheet();
  const isPro = useSetting('isPro');
  const freeSlots = useRead(countFreeSlots);
  const newItemCount = steps.filter(({ source }) => source === 'catalog').length;

  return (
    <View className="gap-2">
      <Button variant="secondary" icon={Plus} label="Add a step" onPress={picker.open} />
      <ErrorLine error={fieldState.error} />
      {!isPro && newItemCount > 0 && (
        <Hint>
          New items here take {countOf(newItemCount, 'slot')}. You have {freeSlots} of {FREE_SLOTS}{' '}
          free.
        </Hint>
      )}
      <SheetModal {...picker}>
        <AddStepSheet taken={steps} onPick={(step) => onChange([...steps, step])} />
      </SheetModal>
    </View>
  );
}
