import Plus from 'lucide-react-native/icons/plus';
import { useForm } from 'react-hook-form';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { NameField } from '@/components/fields/NameField';
import { RowGroup } from '@/components/Section';
import { Hint } from '@/components/Text';
import { Tint } from '@/components/Tint';
import { Page } from '@/layouts/Page.layout';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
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
import type { Group, GroupLook } from '@/types/item.types';
import type { ScreenProps } from '@/types/navigation.types';
import { ColorField } from './components/ColorField';
import { GroupOrder } from './components/GroupOrder';

export function GroupScreen({ route }: ScreenProps<'Group'>) {
  const group = useRead(findGroup, route.params.groupId);
  return group ? <GroupPage group={group} /> : <Deleted />;
}

function GroupPage({ group }: { group: Group }) {
  const app = useApp();
  const openItem = useOpenItem();
  const { tap } = useItemActions();
  const members = useRead(listActivity).filter(({ item }) => item.groupId === group.id);
  const form = useForm<GroupLook>({ defaultValues: group });
  const { control } = form;
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);

  const save = useSubmit(form, (draft) => {
    changeGroup(app, group.id, draft);
    form.reset(draft);
  });

  return (
    <Page title={group.name} footer={isDirty && <Button label="Save" onPress={save} />}>
      <Tint color={group.color}>
        <RowGroup caption="Items">
          {members.map((activity) => (
            <ItemRow
              key={activity.item.id}
              activity={activity}
              trailing={null}
              aside={
                <IconButton
                  icon={Plus}
                  label={`Log ${activity.item.name}`}
                  onPress={() => tap(activity.item)}
                />
              }
              onPress={() => openItem(activity.item)}
            />
          ))}
        </RowGroup>
      </Tint>
      {members.length === 0 && <Hint>This group is empty. Move items into it from My items.</Hint>}
      <RemindersSection itemId={null} groupId={group.id} />
      <Card>
        <NameField control={control} name="name" iconName="icon" />
        <ColorField control={control} />
      </Card>
      <GroupOrder group={group} />
      <DeleteButton
        label="Delete group"
        name={group.name}
        consequence="Its items and their logs stay. The group’s own reminders go."
        onDelete={() => removeGroup(app, group.id)}
      />
    </Page>
  );
}
