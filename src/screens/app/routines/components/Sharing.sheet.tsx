import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { Field } from '@/components/fields/Field';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { Hint } from '@/components/Text';
import { stepName } from '@/lib/routines/routineText';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import { TimeOfDayField } from '@/screens/shared/components/TimeOfDayField';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { getSharing, getSharingDraft, saveSharing } from '@/services/routines/sharing.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { Sharing } from '@/types/routine.types';

const RULES: Record<Sharing, string> = { once: 'Once a day', each: 'In each routine' };

export function SharingSheet({ routineId }: SheetParams['Sharing']) {
  const app = useApp();
  const close = useCloseSheet();
  const { shared, routines } = useRead(getSharing, routineId);
  const [defaultValues] = useState(() => getSharingDraft(app, routineId));
  const form = useForm({ defaultValues });
  const { control } = form;
  const { isDirty } = form.formState;
  const [sharing, firstId] = useWatch({ control, name: ['sharing', 'firstId'] });

  const save = useSubmit(form, (draft) => {
    saveSharing(app, routineId, draft);
    close();
  });

  if (shared.length === 0) return <DeletedSheet />;
  return (
    <Sheet title="Shared steps" detail="Once a day, or in each routine?" hasChanges={isDirty}>
      {shared.map(({ step, sharers }) => (
        <Field
          key={step.itemId}
          label={`${stepName(step)}, in ${sharers.map(({ routine }) => routine.name).join(' and ')}`}
        >
          <ChoiceChips control={control} name={`sharing.${step.itemId}`} choices={RULES} />
        </Field>
      ))}
      {Object.values(sharing).includes('each') && (
        <>
          <Field label="First in the day">
            <ChoiceChips
              control={control}
              name="firstId"
              choices={Object.fromEntries(routines.map(({ id, name }) => [id, name]))}
            />
          </Field>
          {routines
            .filter(({ id }) => id !== firstId)
            .map(({ id, name }) => (
              <TimeOfDayField
                key={id}
                control={control}
                name={`beginsAt.${id}`}
                label={`${name} counts from`}
              />
            ))}
          <Hint>A step that you log on its own goes to the routine whose time began last.</Hint>
        </>
      )}
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}
