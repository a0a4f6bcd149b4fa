import { type Control, useController } from 'react-hook-form';
import { Field } from '@/components/fields/Field';
import { CheckRow } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Hint } from '@/components/Text';
import { toggle } from '@/lib/collections';
import type { ReminderDraft } from '@/lib/reminders/reminderDraft';
import { resettingItems } from '@/lib/reminders/reminderState';
import { listActivity } from '@/services/items/item.service';
import { useRead } from '@/stores/useRead';
import type { Reminder } from '@/types/reminder.types';

/** Which of a group's items reset its reminder. */
export function ResetByField({
  control,
  groupId,
}: {
  control: Control<ReminderDraft>;
  groupId: string;
}) {
  const { field, fieldState } = useController({ control, name: 'resetBy' });
  const members = useRead(listActivity).filter(({ item }) => item.groupId === groupId);
  const tickedIds = resettingItems({ groupId, resetBy: field.value }, members).map(
    ({ item }) => item.id,
  );

  function tick(id: string) {
    const ids = toggle(tickedIds, id);
    field.onChange(ids.length === members.length ? null : ids);
  }

  return (
    <Field label="Reset by a log of" error={fieldState.error}>
      <RowGroup>
        {members.map(({ item }) => (
          <CheckRow
            key={item.id}
            chip={item.icon}
            title={item.name}
            value={tickedIds.includes(item.id)}
            onChange={() => tick(item.id)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

export function ResetByHint(reminder: Pick<Reminder, 'groupId' | 'resetBy'>) {
  const names = resettingItems(reminder, useRead(listActivity)).map(({ item }) => item.name);
  return (
    <Hint>
      {names.length > 0
        ? `Reset by any log of: ${names.join(', ')}. Choose which under More.`
        : 'This group has no items to reset it yet.'}
    </Hint>
  );
}
