import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { NameField } from '@/components/fields/NameField';
import { RowGroup } from '@/components/Section';
import { Hint } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import { RemindersSection } from '@/screens/app/reminders/components/RemindersSection';
import { DeleteButton } from '@/screens/shared/components/DeleteButton';
import { Deleted } from '@/screens/shared/components/Deleted';
import { ItemRow } from '@/screens/shared/components/ItemRow';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { changeGroup, findGroup, removeGroup } from '@/services/groups/group.service';
import { listActivity } from '@/services/items/item.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { Group } from '@/types/item.types';
import type { ScreenProps } from '@/types/navigation.types';
import { GroupOrder } from './components/GroupOrder';

export function GroupScreen({ route }: ScreenProps<'Group'>) {
  const group = useRead(findGroup, route.params.groupId);
  return group ? <GroupPage group={group} /> : <Deleted />;
}

function GroupPage({ group }: { group: Group }) {
  const app = useApp();
  const openItem = useOpenItem();
  const members = useRead(listActivity).filter(({ item }) => item.groupId === group.id);
  const form = useForm({ defaultValues: { name: group.name, icon: group.icon } });
  const { control } = form;
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);

  const save = useSubmit(form, (draft) => {
    changeGroup(app, group.id, draft);
    form.reset(draft);
  });

  return (
    <Page title={group.name} footer={isDirty && <Button label="Save" onPress={save} />}>
      <RowGroup caption="Items">
        {members.map((activity) => (
          <ItemRow
            key={activity.item.id}
            activity={activity}
            onPress={() => openItem(activity.item)}
          />
        ))}
      </RowGroup>
      {members.length === 0 && <Hint>This group is empty. Move items into it from My items.</Hint>}
      <RemindersSection itemId={null} groupId={group.id} />
      <Card>
        <NameField control={control} name="name" iconName="icon" />
      </Card>
      <GroupOrder groupId={group.id} />
      <DeleteButton
        label="Delete group"
        name={group.name}
        consequence="Its items and their logs stay. The group’s own reminders go."
        onDelete={() => removeGroup(app, group.id)}
      />
    </Page>
  );
}
