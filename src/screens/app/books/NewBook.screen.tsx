import Headphones from 'lucide-react-native/icons/headphones';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { SwitchRow } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { useDraft } from '@/screens/shared/hooks/useDraft';
import { useGoToToday } from '@/screens/shared/hooks/useGoToToday';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import { addBook, type BookDraft } from '@/services/books/book.service';
import { useApp } from '@/stores/useApp';
import type { ScreenProps } from '@/types/navigation.types';

export function NewBookScreen({ route }: ScreenProps<'NewBook'>) {
  const app = useApp();
  const goToToday = useGoToToday();
  const form = useDraft<BookDraft>(() => ({
    name: route.params.name,
    isAudio: false,
    totalPages: '',
    page: '',
  }));
  const leave = useLeaveGuard(form.isDirty);

  const save = () =>
    form.submit((draft) => {
      addBook(app, draft);
      leave(() => goToToday(draft.name));
    });

  return (
    <Page title="New book" footer={<Button label="Save" onPress={save} />}>
      <Card>
        <TextField label="Title" autoCapitalize="words" {...form.bind('name')} />
        {!form.values.isAudio && (
          <>
            <TextField label="Total pages" inputMode="numeric" {...form.bind('totalPages')} />
            <TextField
              label="Page you’re on"
              hint="Leave it empty if you haven’t started."
              inputMode="numeric"
              {...form.bind('page')}
            />
          </>
        )}
      </Card>
      <RowGroup>
        <SwitchRow
          icon={Headphones}
          title="Audiobook"
          detail="Logs “Listened” in one tap"
          {...form.bind('isAudio')}
        />
      </RowGroup>
    </Page>
  );
}
