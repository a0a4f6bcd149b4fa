import Blend from 'lucide-react-native/icons/blend';
import { useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/Chip';
import { ErrorLine } from '@/components/fields/Field';
import { Section } from '@/components/Section';
import { MixSteppers } from '@/screens/app/lists/components/MixSteppers';
import { listMembers } from '@/services/lists/list.service';
import type { LogDraft } from '@/services/logs/logDraft.service';
import { useRead } from '@/stores/useRead';

export function ListChoice({ control }: { control: Control<LogDraft> }) {
  const itemId = useWatch({ control, name: 'itemId' });
  const {
    field: { value: memberId, onChange: setMemberId },
    fieldState,
  } = useController({ control, name: 'memberId' });
  const { value: mix, onChange: setMix } = useController({ control, name: 'mix' }).field;
  // What the log holds stays on offer, even if it has since left the list.
  const [heldIds] = useState(memberId ? [memberId] : Object.keys(mix ?? {}));
  const members = useRead(listMembers, itemId, heldIds);

  function pick(id: string) {
    setMemberId(id);
    setMix(null);
  }

  return (
    <Section caption="Which one">
      <ChipRow>
        {members.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={!mix && id === memberId}
            onPress={() => pick(id)}
          />
        ))}
        <Chip
          icon={Blend}
          label="A mix"
          isSelected={mix !== null}
          onPress={() => setMix(mix ?? {})}
        />
      </ChipRow>
      <ErrorLine error={fieldState.error} />
      {mix && <MixSteppers control={control} name="mix" members={members} />}
    </Section>
  );
}
