import { useState } from 'react';
import { SearchField } from '@/components/fields/SearchField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { findByName } from '@/lib/text/text';
import { MatchList } from '@/screens/shared/components/MatchList';
import { searchItems } from '@/services/items/item.service';
import { findMatches, itemMatch } from '@/services/quickLog/quickLog.service';
import { catalogStep, ownStep, type StepDraft } from '@/services/routines/routineDraft.service';
import { useApp, useSetting } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';

export function AddStepSheet({
  taken,
  onPick,
}: {
  taken: StepDraft[];
  onPick: (step: StepDraft) => void;
}) {
  const app = useApp();
  const close = useCloseSheet();
  const isPro = useSetting('isPro');
  const [text, setText] = useState('');
  const everyItem = useRead(searchItems, '');
  const { own, catalog, custom } = useRead(findMatches, text);

  const takenItems = taken.map((step) => step.item);
  const isOffered = ({ kind, name }: StepDraft['item']) =>
    kind !== 'routine' && !findByName(takenItems, name);
  const matches = {
    own: (text.trim() === '' ? everyItem.map(itemMatch) : own).filter((match) =>
      isOffered(match.source === 'item' ? match.activity.item : match.list),
    ),
    catalog: catalog.filter(isOffered),
    custom: custom && isOffered(custom) ? custom : null,
  };

  function pick(step: StepDraft) {
    onPick(step);
    close();
  }

  return (
    <Sheet title="Add a step">
      <SearchField label="Search items" value={text} onChange={setText} />
      <MatchList
        matches={matches}
        newItemNote={isPro ? undefined : 'Takes a slot'}
        onPickOwn={(item, member) => pick(ownStep(app, item, member))}
        onPickNew={(entry) => pick(catalogStep(entry))}
      />
    </Sheet>
  );
}
