import { useState } from 'react';
import { SearchField } from '@/components/fields/SearchField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { MatchList } from '@/screens/shared/components/MatchList';
import { searchItems } from '@/services/items/item.service';
import { findMatches, itemMatch } from '@/services/quickLog/quickLog.service';
import {
  catalogStep,
  ownStep,
  type StepDraft,
  stepKey,
} from '@/services/routines/routineDraft.service';
import { useApp, useSetting } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { CatalogEntry, Item } from '@/types/item.types';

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

  const takenKeys = taken.map(stepKey);
  const isOffered = ({ id, kind }: Item) => kind !== 'routine' && !takenKeys.includes(id);
  const isOfferedAsNew = (entry: CatalogEntry) => !takenKeys.includes(stepKey(catalogStep(entry)));
  const matches = {
    own: (text.trim() === '' ? everyItem.map(itemMatch) : own).filter((match) =>
      isOffered(match.source === 'item' ? match.activity.item : match.list),
    ),
    catalog: catalog.filter(isOfferedAsNew),
    custom: custom && isOfferedAsNew(custom) ? custom : null,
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
