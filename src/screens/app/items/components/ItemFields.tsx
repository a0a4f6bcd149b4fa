import { Card } from '@/components/Card';
import { IntervalField } from '@/components/fields/IntervalField';
import { NameField } from '@/components/fields/NameField';
import { TextField } from '@/components/fields/TextField';
import { GroupField } from '@/screens/app/groups/components/GroupField';
import type { DraftForm } from '@/screens/shared/hooks/useDraft';
import type { ItemDraft } from '@/services/items/itemDraft.service';
import { MembersField } from './MembersField';

export function ItemFields({ form }: { form: DraftForm<ItemDraft> }) {
  const { kind, totalPages } = form.values;
  return (
    <>
      <Card>
        <NameField name={form.bind('name')} icon={form.bind('icon')} />
        <GroupField {...form.bind('groupId')} />
        {kind === 'list' && <MembersField {...form.bind('members')} />}
        {totalPages !== null && (
          <TextField
            label="Total pages"
            inputMode="numeric"
            {...form.bind('totalPages')}
            value={totalPages}
          />
        )}
      </Card>
      {kind !== 'book' && (
        <Card>
          <TextField
            label="Goal per day"
            placeholder="No goal"
            inputMode="numeric"
            {...form.bind('goal')}
          />
          <IntervalField
            label="Cooldown"
            hint="The pause you want between logs. A log made sooner is still saved, and marked early."
            units={['minute', 'hour', 'day']}
            {...form.bind('cooldown')}
          />
          <TextField
            label="Unit"
            placeholder="ml, mg, km"
            autoCapitalize="none"
            {...form.bind('unit')}
          />
        </Card>
      )}
    </>
  );
}
