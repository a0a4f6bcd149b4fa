import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Field } from '@/components/fields/Field';
import { Input } from '@/components/fields/Input';
import { FREE_LIST_MEMBERS } from '@/lib/pro/slots';
import { useProGate } from '@/screens/shared/hooks/useProGate';
import type { ItemDraft } from '@/services/items/itemDraft.service';
import { listRenamedMembers } from '@/services/lists/list.service';
import { useRead } from '@/stores/useRead';

export function MembersField({ control }: { control: Control<ItemDraft> }) {
  const { field, fieldState } = useController({ control, name: 'members' });
  const { value: members, onChange } = field;
  const itemId = useWatch({ control, name: 'itemId' });
  const renamed = useRead(listRenamedMembers, itemId, members);
  const withPro = useProGate();
  const add = () => onChange([...members, { memberId: null, name: '' }]);
  const rename = (position: number, name: string) =>
    onChange(members.map((member, index) => (index === position ? { ...member, name } : member)));

  return (
    <Field
      label="Members"
      hint={
        renamed.length > 0
          ? `The logs of ${renamed.join(' and ')} will take the new name too.`
          : undefined
      }
      error={fieldState.error}
    >
      {members.map(({ name }, index) => (
        <View key={index} className="flex-row items-center">
          <Input
            label={`Member ${index + 1}`}
            placeholder={`Member ${index + 1}`}
            className="min-w-0 flex-1"
            value={name}
            onChangeText={(typed) => rename(index, typed)}
          />
          <IconButton
            isPlain
            icon={X}
            label={`Remove ${name || `member ${index + 1}`}`}
            onPress={() => onChange(members.filter((_, other) => other !== index))}
          />
        </View>
      ))}
      <Button
        variant="ghost"
        icon={Plus}
        label="Add a member"
        onPress={members.length < FREE_LIST_MEMBERS ? add : () => withPro('listMembers', add)}
      />
    </Field>
  );
}
