import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { ErrorLine, type FieldOf } from '@/components/fields/Field';
import { Stepper } from '@/components/fields/Stepper';
import { RowGroup } from '@/components/Section';
import { Text } from '@/components/Text';
import type { MixDraft } from '@/services/lists/list.service';
import type { ListMember } from '@/types/item.types';

export function MixSteppers<Draft extends FieldValues>({
  control,
  name: fieldName,
  members,
}: FieldOf<Draft, MixDraft | null> & { members: ListMember[] }) {
  const { field, fieldState } = useController({ control, name: fieldName });
  const { value, onChange } = field;
  return (
    <>
      <RowGroup>
        {members.map(({ id, name }) => (
          <View key={id} className="flex-row items-center gap-2 py-2 pr-2 pl-4">
            <Text variant="label" className="flex-1">
              {name}
            </Text>
            <Stepper
              name={name}
              value={value[id] ?? ''}
              onChange={(amount) => onChange({ ...value, [id]: amount })}
            />
          </View>
        ))}
      </RowGroup>
      <ErrorLine error={fieldState.error} />
    </>
  );
}
