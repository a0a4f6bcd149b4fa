import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScaleField } from '@/components/fields/ScaleField';
import { TextField } from '@/components/fields/TextField';
import { Page } from '@/layouts/Page.layout';
import { PhotoField } from '@/screens/app/photos/components/PhotoField';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import { DeleteButton } from '@/screens/shared/components/DeleteButton';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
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
  const [defaultValues] = useState(
    () =>
      listJourneyEntries(app, journeyId).find((entry) => entry.entryId === entryId) ??
      newEntryDraft(app, journeyId),
  );
  const form = useForm({ defaultValues });
  const { control } = form;
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);

  const save = useSubmit(form, (draft) => {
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
      footer={<Button label="Save" onPress={save} />}
    >
      <Card>
        <ScaleField
          control={control}
          name="severity"
          label="Severity"
          hint="1 is barely there, 10 is the worst."
        />
        <PhotoField control={control} name="photos" />
        <TextField control={control} name="note" multiline label="Note" />
        <DateTimeField control={control} name="at" label="When" />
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
