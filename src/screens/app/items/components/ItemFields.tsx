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

// The parts of an item's form. A new item has them all on one page, and a saved one a sheet for each.

export interface ItemForm {
  control: Control<ItemDraft>;
}

export function NameFields({ control }: ItemForm) {
  const [kind, totalPages] = useWatch({ control, name: ['kind', 'totalPages'] });
  return (
    <>
      <NameField control={control} name="name" iconName="icon" />
      {kind === 'book' && (
        <TextField control={control} name="author" label="Author" autoCapitalize="words" />
      )}
      {totalPages !== null && (
        <TextField control={control} name="totalPages" label="Total pages" inputMode="numeric" />
      )}
    </>
  );
}

export function GoalField({ control }: ItemForm) {
  return (
    <TextField
      control={control}
      name="goal"
      label="Goal per day"
      placeholder="No goal"
      inputMode="numeric"
    />
  );
}

export function CooldownField({ control }: ItemForm) {
  return (
    <IntervalField
      control={control}
      name="cooldown"
      label="Cooldown between logs"
      hint="A log made sooner is still saved, and marked early."
      units={['minute', 'hour', 'day']}
    />
  );
}

export const COUNTS_FROM = { end: 'Its end', start: 'Its start' };

export function CountsFromField({ control }: ItemForm) {
  return (
    <Field label="Count time since" hint="For its elapsed time, cooldown and reminders.">
      <ChoiceChips control={control} name="countsFrom" choices={COUNTS_FROM} />
    </Field>
  );
}

export function NewItemFields({ control }: ItemForm) {
  const kind = useWatch({ control, name: 'kind' });
  return (
    <>
      <Card>
        <NameFields control={control} />
        <GroupField control={control} name="group" />
        {kind === 'list' && <MembersField control={control} />}
      </Card>
      {kind !== 'list' && <LastDoneField control={control} />}
      <Card>
        <GoalField control={control} />
        <CooldownField control={control} />
        {kind === 'duration' && <CountsFromField control={control} />}
      </Card>
      <Card>
        <AmountFields control={control} />
      </Card>
    </>
  );
}
