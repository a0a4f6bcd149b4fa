import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ActionChips } from '@/components/Chip';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { RowGroup } from '@/components/Section';
import { earlierMoments, JUST_BEFORE } from '@/lib/logs/backdating';
import { checkNotInFuture } from '@/lib/logs/logTimes';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import { MomentRow } from '@/screens/shared/components/MomentRow';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { useApp, useSetting } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';

interface EarlierSheetProps {
  title: string;
  detail?: string;
  /** A refusal that it throws shows in the sheet, which otherwise closes. */
  onPick: (at: number) => void;
}

/** The one way to say when something was, from five minutes ago to any date. */
export function EarlierSheet({ onPick, ...heading }: EarlierSheetProps) {
  const app = useApp();
  const close = useCloseSheet();
  const moments = earlierMoments(useNow(), useSetting('dayStartHour'));
  const [defaultValues] = useState(() => ({ at: app.now() }));
  const form = useForm({ defaultValues });
  const { isDirty } = form.formState;

  const save = useSubmit(form, ({ at }) => {
    checkNotInFuture({ at }, app.now());
    onPick(at);
    close();
  });

  function saveAs(at: number) {
    form.setValue('at', at);
    void save();
  }

  return (
    <Sheet {...heading} hasChanges={isDirty}>
      <ActionChips
        actions={JUST_BEFORE.map(({ label, ms }) => ({
          label,
          onPress: () => saveAs(app.now() - ms),
        }))}
      />
      <RowGroup>
        {moments.map((moment) => (
          <MomentRow key={moment.label} {...moment} onPick={saveAs} />
        ))}
      </RowGroup>
      <DateTimeField control={form.control} name="at" label="When" />
      <Button label="Use this time" onPress={save} />
    </Sheet>
  );
}
