import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScaleField } from '@/components/fields/ScaleField';
import { TextField } from '@/components/fields/TextField';
import { Page } from '@/layouts/Page.layout';
import { PhotoField } from '@/screens/app/photos/components/PhotoField';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import { DeleteButton } from '@/screens/shared/components/DeleteButton';
import { useDraft } from '@/screens/shared/hooks/useDraft';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import {
  listJourneyEntries,
  newEntryDraft,
  removeJourneyEntry,
  saveJourneyEntry,
} from '@/services/journeys/journey.service';
import { useApp } from '@/stores/useApp';
import type { ScreenProps } from '@/types/navigation.types';

export function JourneyEntryScreen({ route }: ScreenProps<'JourneyEntry'>) {
  const { journeyId, entryId } = route.params;
  const app = useApp();
  const form = useDraft(
    () =>
      listJourneyEntries(app, journeyId).find((entry) => entry.entryId === entryId) ??
      newEntryDraft(app, journeyId),
  );
  const leave = useLeaveGuard(form.isDirty);

  const save = () =>
    form.submit((draft) => {
      saveJourneyEntry(app, draft);
      leave();
    });

  function remove(id: string) {
    removeJourneyEntry(app, id);
    leave();
  }

  return (
    <Page
      title={entryId ? 'Edit entry' : 'New entry'}
      footer={<Button label="Save" isDisabled={form.isSubmitting} onPress={save} />}
    >
      <Card>
        <ScaleField
          label="Severity"
          hint="1 is barely there, 10 is the worst."
          {...form.bind('severity')}
        />
        <PhotoField {...form.bind('photos')} />
        <TextField multiline label="Note" {...form.bind('note')} />
        <DateTimeField label="When" {...form.bind('at')} />
      </Card>
      {entryId && (
        <DeleteButton
          label="Delete entry"
          name="this entry"
          consequence="Its note and photos go with it."
          onDelete={() => remove(entryId)}
        />
      )}
    </Page>
  );
}
