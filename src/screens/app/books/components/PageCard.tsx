import { useForm } from 'react-hook-form';
import { Card } from '@/components/Card';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import type { Reading } from '@/types/book.types';
import type { Item } from '@/types/item.types';
import { PageForm } from './PageForm';

export function PageCard({ book, reading }: { book: Item; reading: Reading }) {
  const form = useForm({ defaultValues: { page: '' } });
  useLeaveGuard(form.formState.isDirty);
  return (
    <Card>
      <PageForm form={form} book={book} reading={reading} />
    </Card>
  );
}
