import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useForm, useWatch } from 'react-hook-form';
import { Button, ButtonRow } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { describeTarget } from '@/lib/books/bookText';
import { joinParts } from '@/lib/text/text';
import { dayOf, dayStart } from '@/lib/time/day';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { setFinishBy } from '@/services/books/book.service';
import { useApp, useSetting } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';
import type { Reading } from '@/types/book.types';
import type { Day } from '@/types/time.types';

export function FinishByRow({ reading }: { reading: Reading }) {
  const editor = useSheet();
  const target = describeTarget(reading, useCurrentDay(), useSetting('dayStartHour'));

  return (
    <>
      <RowGroup>
        <Row
          icon={CalendarDays}
          title={target?.title ?? 'Finish by'}
          detail={
            target
              ? joinParts([target.today, target.outlook], '\n')
              : 'Set a date, as for a library book'
          }
          detailTone={target?.isBehind ? 'warning' : 'muted'}
          onPress={editor.open}
        />
      </RowGroup>
      <SheetModal {...editor}>
        <FinishBySheet reading={reading} />
      </SheetModal>
    </>
  );
}

const USUAL_LOAN_DAYS = 14;

function FinishBySheet({ reading }: { reading: Reading }) {
  const app = useApp();
  const close = useCloseSheet();
  const attempt = useAttempt();
  const today = useCurrentDay();
  const form = useForm({
    defaultValues: { at: dayStart(reading.finishBy ?? today + USUAL_LOAN_DAYS, 12) },
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const finishBy = dayOf(useWatch({ control, name: 'at' }), 0);
  const preview = describeTarget({ ...reading, finishBy }, today, useSetting('dayStartHour'));

  function set(day: Day | null) {
    setFinishBy(app, reading.itemId, day);
    close();
  }
  const save = useSubmit(form, () => set(finishBy));

  return (
    <Sheet title="Finish by" hasChanges={isDirty}>
      <DateTimeField
        control={control}
        name="at"
        only="date"
        label="Last day"
        hint={preview?.outlook ?? undefined}
      />
      <ButtonRow>
        {reading.finishBy !== null && (
          <Button variant="secondary" label="No date" onPress={() => attempt(() => set(null))} />
        )}
        <Button label="Save" onPress={save} />
      </ButtonRow>
    </Sheet>
  );
}
