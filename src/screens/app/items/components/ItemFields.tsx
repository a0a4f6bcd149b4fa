import { type Control, useWatch } from 'react-hook-form';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { Field } from '@/components/fields/Field';
import { IntervalField } from '@/components/fields/IntervalField';
import { NameField } from '@/components/fields/NameField';
import { TextField } from '@/components/fields/TextField';
import { GroupField } from '@/screens/app/groups/components/GroupField';
import type { ItemDraft } from '@/services/items/itemDraft.service';
import { AmountFields } from './AmountFields';
import { LastDoneField } from './LastDoneField';
import { MembersField } from './MembersField';

export function ItemFields({ control }: { control: Control<ItemDraft> }) {
  const [itemId, kind, totalPages] = useWatch({ control, name: ['itemId', 'kind', 'totalPages'] });
  return (
    <>
      <Card>
        <NameField control={control} name="name" iconName="icon" />
        <GroupField control={control} name="groupId" />
        {kind === 'list' && <MembersField control={control} />}
        {totalPages !== null && (
          <TextField control={control} name="totalPages" label="Total pages" inputMode="numeric" />
        )}
      </Card>
      {itemId === null && kind !== 'list' && <LastDoneField control={control} />}
      {kind !== 'book' && (
        <Card>
          <TextField
            control={control}
            name="goal"
            label="Goal per day"
            placeholder="No goal"
            inputMode="numeric"
          />
          <IntervalField
            control={control}
            name="cooldown"
            label="Cooldown"
            hint="The pause you want between logs. A log made sooner is still saved, and marked early."
            units={['minute', 'hour', 'day']}
          />
          {kind === 'duration' && (
            <Field label="Count time since" hint="For its elapsed time, cooldown and reminders.">
              <ChoiceChips
                control={control}
                name="countsFrom"
                choices={{ end: 'Its end', start: 'Its start' }}
              />
            </Field>
          )}
        </Card>
      )}
      {kind !== 'book' && <AmountFields control={control} />}
    </>
  );
}
