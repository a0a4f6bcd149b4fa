import { SearchField } from '@/components/fields/SearchField';
import { Page } from '@/layouts/Page.layout';
import { MatchList } from '@/screens/shared/components/MatchList';
import { CreateChoices } from './components/CreateChoices';
import { useQuickLog } from './hooks/useQuickLog';

export function QuickLogScreen() {
  const { text, setText, matches, pickOwn, pickNew } = useQuickLog();

  // Once something is typed, its matches take the room above the keyboard.
  return (
    <Page title="Quick Log">
      <SearchField autoFocus label="What do you want to log?" value={text} onChange={setText} />
      {text === '' && <CreateChoices name="" />}
      <MatchList matches={matches} onPickOwn={pickOwn} onPickNew={pickNew} />
      {text !== '' && <CreateChoices name={text} />}
    </Page>
  );
}
