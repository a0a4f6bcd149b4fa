import Trash from 'lucide-react-native/icons/trash';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { PhotoField } from '@/screens/app/photos/components/PhotoField';
import type { ScreenProps } from '@/types/navigation.types';
import { ListChoice } from './components/ListChoice';
import { OptionalScale } from './components/OptionalScale';
import { TimesCard } from './components/TimesCard';
import { useLogEditor } from './hooks/useLogEditor';

export function LogEditorScreen({ route }: ScreenProps<'LogEditor'>) {
  const { item, form, save, remove } = useLogEditor(route.params);
  const { logId } = form.values;

  return (
    <Page
      title={logId ? 'Edit log' : 'Add a log'}
      footer={<Button label="Save" isDisabled={form.isSubmitting} onPress={save} />}
    >
      <RowGroup>
        <Row chip={item.icon} title={item.name} />
      </RowGroup>
      <TimesCard form={form} isDuration={item.kind === 'duration'} />
      {item.kind === 'list' && <ListChoice form={form} />}
      <Card>
        <TextField
          label={item.unit ? `Amount (${item.unit})` : 'Amount'}
          inputMode="decimal"
          {...form.bind('amount')}
        />
        <TextField multiline label="Note" {...form.bind('note')} />
        <OptionalScale {...form.bind('scale')} />
        <PhotoField {...form.bind('photos')} />
      </Card>
      {logId && (
        <Button variant="danger-soft" icon={Trash} label="Delete" onPress={() => remove(logId)} />
      )}
    </Page>
  );
}
