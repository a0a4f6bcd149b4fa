import { useState } from 'react';
import { SearchField } from '@/components/fields/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheets';
import { findByName } from '@/lib/text/text';
import { MatchList } from '@/screens/shared/components/MatchList';
import { searchItems } from '@/services/items/item.service';
import { findMatches } from '@/services/quickLog/quickLog.service';
import type { StepDraft } from '@/services/routines/routineDraft.service';
import { useSetting } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';

type Source = StepDraft['source'];

export function AddStepSheet({
  taken,
  onPick,
}: {
  taken: Source[];
  onPick: (source: Source) => void;
}) {
  const close = useCloseSheet();
  const isPro = useSetting('isPro');
  const [text, setText] = useState('');
  const everyItem = useRead(searchItems, '');
  const { own, catalog, custom } = useRead(findMatches, text);

  const isOffered = (source: Source) =>
    source.kind !== 'routine' && !findByName(taken, source.name);
  const matches = {
    own: (text.trim() === '' ? everyItem : own).filter(({ item }) => isOffered(item)),
    catalog: catalog.filter(isOffered),
    custom: custom && isOffered(custom) ? custom : null,
  };

  function pick(source: Source) {
    onPick(source);
    close();
  }

  return (
    <Sheet title="Add a step">
      <SearchField label="Search items" value={text} onChange={setText} />
      <MatchList
        matches={matches}
        newItemNote={isPro ? undefined : 'Takes a slot'}
        onPickOwn={pick}
        onPickNew={pick}
      />
    </Sheet>
  );
}
