import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/fields/Field';
import { useSheets } from '@/components/overlays/sheets';
import { Hint } from '@/components/Text';
import { FREE_SLOTS } from '@/lib/pro/slots';
import { countOf } from '@/lib/text/text';
import type { Binding } from '@/screens/shared/hooks/useDraft';
import { countUsedSlots } from '@/services/pro/plan.service';
import type { StepDraft } from '@/services/routines/routineDraft.service';
import { useSetting } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import { AddStepSheet } from './AddStep.sheet';

export function AddStep({ value: steps, onChange, error }: Binding<StepDraft[]>) {
  const sheets = useSheets();
  const isPro = useSetting('isPro');
  const freeSlots = Math.max(0, FREE_SLOTS - useRead(countUsedSlots));
  const newItemCount = steps.filter(({ source }) => source === 'catalog').length;

  const openSheet = () =>
    sheets.open(<AddStepSheet taken={steps} onPick={(step) => onChange([...steps, step])} />);

  return (
    <View className="gap-2">
      <Button variant="secondary" icon={Plus} label="Add a step" onPress={openSheet} />
      <FieldError error={error} />
      {!isPro && newItemCount > 0 && (
        <Hint>
          New items here take {countOf(newItemCount, 'slot')}. You have {freeSlots} of {FREE_SLOTS}{' '}
          free.
        </Hint>
      )}
    </View>
  );
}
