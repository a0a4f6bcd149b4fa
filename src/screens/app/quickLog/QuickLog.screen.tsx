import { useState } from 'react';
import { SearchField } from '@/components/fields/SearchField';
import { SheetModal } from '@/components/overlays/SheetModal';
import { Page } from '@/layouts/Page.layout';
import { EarlierSheet } from '@/screens/app/logs/components/Earlier.sheet';
import { MatchList } from '@/screens/shared/components/MatchList';
import type { CatalogEntry } from '@/types/item.types';
import { CreateChoices } from './components/CreateChoices';
import { useQuickLog } from './hooks/useQuickLog';

export function QuickLogScreen() {
  const { text, setText, matches, pickOwn, pickNew, logNew } = useQuickLog();
  const [doneBefore, setDoneBefore] = useState<CatalogEntry | null>(null);

  // Once something is typed, its matches take the room above the keyboard.
  return (
    <Page title="Quick Log">
      <SearchField autoFocus label="What do you want to log?" value={text} onChange={setText} />
      {text === '' && <CreateChoices name="" />}
      <MatchList
        matches={matches}
        onPickOwn={pickOwn}
        onPickNew={pickNew}
        onLastDone={setDoneBefore}
      />
      {text !== '' && <CreateChoices name={text} />}
      {doneBefore && (
        <SheetModal close={() => setDoneBefore(null)}>
          <EarlierSheet
            title="Last done"
            detail={doneBefore.name}
            onPick={(at) => logNew(doneBefore, at)}
          />
        </SheetModal>
      )}
    </Page>
  );
}
