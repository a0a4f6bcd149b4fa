import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { Field } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import { Page } from '@/layouts/Page.layout';
import { pageLabel } from '@/lib/books/bookText';
import { useGoToToday } from '@/screens/shared/hooks/useGoToToday';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { addBook, type BookDraft } from '@/services/books/book.service';
import { useApp } from '@/stores/useApp';
import type { ScreenProps } from '@/types/navigation.types';

const FORMATS: Record<BookDraft['format'], string> = {
  pages: 'Pages',
  percent: 'Percent',
  audio: 'Audiobook',
};

export function NewBookScreen({ route }: ScreenProps<'NewBook'>) {
  const app = useApp();
  const goToToday = useGoToToday();
  const form = useForm<BookDraft>({
    defaultValues: {
      name: route.params.name,
      author: '',
      format: 'pages',
      totalPages: '',
      page: '',
    },
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const format = useWatch({ control, name: 'format' });
  const leave = useLeaveGuard(isDirty);

  const save = useSubmit(form, (draft) => {
    addBook(app, draft);
    leave(() => goToToday(draft.name));
  });

  return (
    <Page title="New book" footer={<Button label="Save" onPress={save} />}>
      <Card>
        <TextField control={control} name="name" label="Title" autoCapitalize="words" />
        <TextField
          control={control}
          name="author"
          label="Author"
          placeholder="Optional"
          autoCapitalize="words"
        />
      </Card>
      <Card>
        <Field
          label="Counted in"
          hint={format === 'audio' ? 'One tap logs “Listened”.' : undefined}
        >
          <ChoiceChips control={control} name="format" choices={FORMATS} />
        </Field>
        {format === 'pages' && (
          <TextField control={control} name="totalPages" label="Total pages" inputMode="numeric" />
        )}
        {format !== 'audio' && (
          <TextField
            control={control}
            name="page"
            label={`${pageLabel({ isPercent: format === 'percent' })} you’re on`}
            hint="Leave it empty if you haven’t started."
            inputMode="numeric"
          />
        )}
      </Card>
    </Page>
  );
}
