import Blend from 'lucide-react-native/icons/blend';
import { useState } from 'react';
import { Chip, ChipRow } from '@/components/Chip';
import { Section } from '@/components/Section';
import { MixSteppers } from '@/screens/app/lists/components/MixSteppers';
import type { DraftForm } from '@/screens/shared/hooks/useDraft';
import { listMembers } from '@/services/lists/list.service';
import type { LogDraft } from '@/services/logs/logDraft.service';
import { useRead } from '@/stores/useRead';

export function ListChoice({ form }: { form: DraftForm<LogDraft> }) {
  const { itemId, memberId, mix } = form.values;
  // What the log holds stays on offer, even if it has since left the list.
  const [heldIds] = useState(memberId ? [memberId] : Object.keys(mix ?? {}));
  const members = useRead(listMembers, itemId, heldIds);

  function pick(id: string) {
    form.set('memberId', id);
    form.set('mix', null);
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
          onPress={() => form.set('mix', mix ?? {})}
        />
      </ChipRow>
      {mix && <MixSteppers members={members} {...form.bind('mix')} value={mix} />}
    </Section>
  );
}
