import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/layouts/Page.layout';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { type ImportResult, runImport } from '@/services/imports/import.service';
import {
  type ImportPlan,
  pickImportFile,
  planImport,
  type PlannedItem,
} from '@/services/imports/importPlan.service';
import { useApp } from '@/stores/useApp';
import type { ImportAnswers, ImportQuestion } from '@/types/import.types';
import { ImportDone } from './components/ImportDone';
import { ImportPreview } from './components/ImportPreview';
import { ImportQuestionCard } from './components/ImportQuestionCard';

type Step =
  | { name: 'start'; refusal?: string }
  | { name: 'ask'; question: ImportQuestion; bytes: Uint8Array; answers: ImportAnswers }
  | { name: 'preview'; plan: ImportPlan }
  | { name: 'done'; result: ImportResult };

export function ImportScreen() {
  const app = useApp();
  const attempt = useAttempt();
  const [step, setStep] = useState<Step>({ name: 'start' });

  const orStartAgain = (action: () => Promise<void>) =>
    attempt(action, {
      failure: 'Nothing was imported',
      onRefusal: ({ message }) => setStep({ name: 'start', refusal: message }),
    });

  async function read(bytes: Uint8Array, answers: ImportAnswers) {
    const next = await planImport(app, bytes, answers);
    setStep(next.name === 'ask' ? { ...next, bytes, answers } : next);
  }

  async function choose() {
    const bytes = await pickImportFile(app);
    if (bytes) await read(bytes, {});
  }

  const importItems = (items: PlannedItem[]) =>
    orStartAgain(async () => setStep({ name: 'done', result: await runImport(app, items) }));

  if (step.name === 'preview') return <ImportPreview plan={step.plan} onConfirm={importItems} />;
  if (step.name === 'done')
    return <ImportDone result={step.result} onUndone={() => setStep({ name: 'start' })} />;
  return (
    <Page title="Import">
      {step.name === 'start' && (
        <EmptyState
          icon={FileUp}
          title={step.refusal ? 'That file can’t be imported' : 'Bring your history in'}
          message={
            step.refusal ??
            'From Awhile’s CSV, Track & Graph, Loop, Simple Time Tracker, Better Counter, Daylio or your own spreadsheet. You see what it holds before anything is added.'
          }
          action={{ label: 'Choose a file', onPress: () => orStartAgain(choose) }}
        />
      )}
      {step.name === 'ask' && (
        <ImportQuestionCard
          question={step.question}
          onAnswer={(answer) =>
            orStartAgain(() => read(step.bytes, { ...step.answers, ...answer }))
          }
        />
      )}
    </Page>
  );
}
