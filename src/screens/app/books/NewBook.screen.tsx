import Headphones from 'lucide-react-native/icons/headphones';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { useGoToToday } from '@/screens/shared/hooks/useGoToToday';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { addBook, type BookDraft } from '@/services/books/book.service';
import { useApp } from '@/stores/useApp';
import type { ScreenProps } from '@/types/navigation.types';

export function NewBookScreen({ route }: ScreenProps<'NewBook'>) {
  const app = useApp();
  const goToToday = useGoToToday();
  const form = useForm<BookDraft>({
    defaultValues: { name: route.params.name, isAudio: false, totalPages: '', page: '' },
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const isAudio = useWatch({ control, name: 'isAudio' });
  const leave = useLeaveGuard(isDirty);

  const save = useSubmit(form, (draft) => {
    addBook(app, draft);
    leave(() => goToToday(draft.name));
  });

  return (
    <Page title="New book" footer={<Button label="Save" onPress={save} />}>
      <Card>
        <TextField control={control} name="name" label="Title" autoCapitalize="words" />
        {!isAudio && (
          <>
            <TextField
              control={control}
              name="totalPages"
              label="Total pages"
              inputMode="numeric"
            />
            <TextField
              control={control}
              name="page"
              label="Page you’re on"
              hint="Leave it empty if you haven’t started."
              inputMode="numeric"
            />
          </>
        )}
      </Card>
      <RowGroup>
        <SwitchField
          control={control}
          name="isAudio"
          icon={Headphones}
          title="Audiobook"
          detail="Logs “Listened” in one tap"
        />
      </RowGroup>
    </Page>
  );
}
