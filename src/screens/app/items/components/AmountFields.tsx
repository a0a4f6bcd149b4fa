import { useWatch } from 'react-hook-form';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { Field } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import type { EachTap } from '@/lib/items/amountDraft';
import type { ItemForm } from './ItemFields';

export const EACH_TAP: Record<EachTap, string> = {
  justLogs: 'Just logs',
  usualAmount: 'Logs a usual amount',
  amount: 'Asks how much',
  scale: 'Asks for 1 to 10',
};

export function AmountFields({ control }: ItemForm) {
  const eachTap = useWatch({ control, name: 'eachTap' });
  return (
    <>
      <Field label="Each tap">
        <ChoiceChips control={control} name="eachTap" choices={EACH_TAP} />
      </Field>
      {eachTap === 'usualAmount' && (
        <TextField control={control} name="usualAmount" label="Usual amount" inputMode="decimal" />
      )}
      <TextField
        control={control}
        name="unit"
        label="Unit"
        placeholder="ml, mg, km"
        autoCapitalize="none"
      />
      <LimitFields control={control} />
    </>
  );
}

function LimitFields({ control }: ItemForm) {
  const [unit, limit] = useWatch({ control, name: ['unit', 'limit'] });
  return (
    <>
      <TextField
        control={control}
        name="limit"
        label="Most in 24 hours"
        placeholder="No limit"
        hint="A log beyond it is still saved, and marked."
        inputMode="decimal"
      />
      {limit !== '' && (
        <ChoiceChips
          control={control}
          name="limitIn"
          choices={{
            logs: limit === '1' ? '1 log' : `${limit} logs`,
            amount: `${limit} ${unit || 'in amount'}`,
          }}
        />
      )}
    </>
  );
}
