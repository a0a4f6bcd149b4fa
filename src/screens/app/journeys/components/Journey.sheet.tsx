import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheets';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import { useDraft } from '@/screens/shared/hooks/useDraft';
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
  const form = useDraft<JourneyDraft>(() => ({
    journeyId: journey?.id ?? null,
    title: journey?.title ?? '',
    startedAt: journey?.startedAt ?? app.now(),
    checkInHours: String(journey?.checkInHours ?? 24),
  }));

  const save = () =>
    form.submit((draft) => {
      const id = saveJourney(app, draft);
      close();
      onSaved?.(id);
    });

  return (
    <Sheet title={journey ? 'Edit journey' : 'New journey'} hasUnsavedChanges={form.isDirty}>
      <TextField label="Title" {...form.bind('title')} />
      <DateTimeField only="date" label="Start" {...form.bind('startedAt')} />
      <TextField
        label="Hours between check-ins"
        hint="You’re reminded this long after each entry."
        inputMode="numeric"
        {...form.bind('checkInHours')}
      />
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}
