import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { useToasts } from '@/components/overlays/useToasts';
import { RowList } from '@/components/RowList';
import { Page } from '@/layouts/Page.layout';
import { countOf } from '@/lib/text/text';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useGoToToday } from '@/screens/shared/hooks/useGoToToday';
import { type ImportResult, undoImport } from '@/services/imports/import.service';
import { useApp } from '@/stores/useApp';
import { drawProblem } from './ImportPreview';

export function ImportDone({ result, onUndone }: { result: ImportResult; onUndone: () => void }) {
  const app = useApp();
  const attempt = useAttempt();
  const toasts = useToasts();
  const goToToday = useGoToToday();

  async function undo() {
    await undoImport(app, result);
    onUndone();
    await toasts.show({ title: 'The import is undone' });
  }

  return (
    <Page title="Import" scrolls={false}>
      <RowList
        header={
          <Card
            title={`Imported ${countOf(result.added, 'log')}`}
            detail="What you had before is kept under Earlier backups."
          >
            <ButtonRow>
              <Button
                variant="secondary"
                label="Undo"
                onPress={() => attempt(undo, { failure: 'The import wasn’t undone' })}
              />
              <Button label="Go to Today" onPress={goToToday} />
            </ButtonRow>
          </Card>
        }
        groups={[{ caption: 'Couldn’t be added', rows: result.refused.map(drawProblem) }]}
      />
    </Page>
  );
}
