import { SearchField } from '@/components/fields/TextField';
import { Page } from '@/layouts/Page.layout';
import { MatchList } from '@/screens/shared/components/MatchList';
import { useQuickLog } from './hooks/useQuickLog';

export function QuickLogScreen() {
  const { text, setText, matches, pickOwn, pickNew } = useQuickLog();

  return (
    <Page title="Quick Log">
      <SearchField autoFocus label="What do you want to log?" value={text} onChange={setText} />
      <MatchList matches={matches} onPickOwn={pickOwn} onPickNew={pickNew} />
    </Page>
  );
}
