import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ActionChips } from '@/components/Chip';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Text } from '@/components/Text';
import { earlierMoments, JUST_BEFORE } from '@/lib/logs/backdating';
import { checkNotInFuture } from '@/lib/logs/logTimes';
import { formatClock } from '@/lib/time/dateText';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { useApp, useSetting, useStatus } from '@/stores/useApp';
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
  const uses24h = useStatus('uses24h');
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
        {moments.map(({ label, at }) => (
          <Row
            key={label}
            title={label}
            trailing={<Text tone="muted">{formatClock(at, uses24h)}</Text>}
            onPress={() => saveAs(at)}
          />
        ))}
      </RowGroup>
      <DateTimeField control={form.control} name="at" label="When" />
      <Button label="Use this time" onPress={save} />
    </Sheet>
  );
}
