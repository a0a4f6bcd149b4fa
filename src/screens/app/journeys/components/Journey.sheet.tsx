import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { type JourneyDraft, saveJourney } from '@/services/journeys/journey.service';
import { useApp } from '@/stores/useApp';
import type { Journey } from '@/types/journey.types';

export function JourneySheet({
  journey,
  onSaved,
}: {
  journey?: Journey;
  onSaved?: (journeyId: string) => void;
}) {
  const app = useApp();
  const close = useCloseSheet();
  const form = useForm<JourneyDraft>({
    defaultValues: {
      journeyId: journey?.id ?? null,
      title: journey?.title ?? '',
      startedAt: journey?.startedAt ?? app.now(),
      checkInHours: String(journey?.checkInHours ?? 24),
    },
  });
  const { control } = form;
  const { isDirty } = form.formState;

  const save = useSubmit(form, (draft) => {
    const id = saveJourney(app, draft);
    close();
    onSaved?.(id);
  });

  return (
    <Sheet title={journey ? 'Edit journey' : 'New journey'} hasChanges={isDirty}>
      <TextField control={control} name="title" label="Title" />
      <DateTimeField control={control} name="startedAt" only="date" label="Start" />
      <TextField
        control={control}
        name="checkInHours"
        label="Hours between check-ins"
        hint="You’re reminded this long after each entry."
        inputMode="numeric"
      />
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}
