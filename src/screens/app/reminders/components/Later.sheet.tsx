import { millisecondsInDay } from 'date-fns/constants';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Hint } from '@/components/Text';
import { Refusal } from '@/lib/errors/refusal';
import { isPutOff } from '@/lib/reminders/dueTime';
import { earliestLater, laterMoments, skipOf } from '@/lib/reminders/later';
import { stateOf } from '@/lib/reminders/reminderState';
import { describeState } from '@/lib/reminders/reminderText';
import { MORNING } from '@/lib/reminders/rounds';
import { nextTimeOfDay } from '@/lib/time/timeOfDay';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import { MomentRow } from '@/screens/shared/components/MomentRow';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { cancelPutOff, putOffReminder, skipReminder } from '@/services/reminders/putOff.service';
import { findReminderFacts } from '@/services/reminders/reminderFacts.service';
import { useApp, useSetting, useStatus } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { ReminderFacts } from '@/types/reminder.types';

/** The answers to a reminder that make no log. */
export function LaterSheet({ reminderId }: SheetParams['Later']) {
  const reminder = useRead(findReminderFacts, reminderId);
  return reminder ? <LaterChoices reminder={reminder} /> : <DeletedSheet />;
}

function LaterChoices({ reminder }: { reminder: ReminderFacts }) {
  const app = useApp();
  const close = useCloseSheet();
  const attempt = useAttempt();
  const now = useNow();
  const uses24h = useStatus('uses24h');
  const moments = laterMoments(reminder, now, useSetting('dayStartHour'));
  const [isPicking, setIsPicking] = useState(false);
  const earliest = earliestLater(reminder, now);
  const form = useForm({
    defaultValues: { at: nextTimeOfDay(MORNING, earliest + millisecondsInDay) },
  });
  const { isDirty } = form.formState;
  const afterSkip = stateOf({ ...reminder, ...skipOf(reminder, now) }, now);

  const answer = (action: () => void) =>
    attempt(() => {
      action();
      close();
    });
  const putOff = (until: number | null) => answer(() => putOffReminder(app, reminder.id, until));

  const saveDate = useSubmit(form, ({ at }) => {
    if (at <= earliest) throw new Refusal('Pick a time after now, and after it is due.', 'at');
    return putOff(at);
  });

  return (
    <Sheet title="Later" detail={reminder.name} hasChanges={isDirty}>
      <RowGroup>
        {moments.map((moment) => (
          <MomentRow key={moment.label} {...moment} onPick={putOff} />
        ))}
        {!isPicking && <Row title="On a date" onPress={() => setIsPicking(true)} />}
      </RowGroup>
      {isPicking && (
        <>
          <DateTimeField control={form.control} name="at" label="Ask again" />
          <Button label="Use this time" onPress={saveDate} />
        </>
      )}
      {reminder.quietFrom !== null && (
        <Hint>A time that you choose here rings even in quiet hours.</Hint>
      )}
      <RowGroup>
        <Row
          title="After my next log"
          detail="Silent until you log it again"
          trailing={null}
          onPress={() => putOff(null)}
        />
        <Row
          title="Skip this time"
          detail={describeState(afterSkip, now, uses24h)}
          trailing={null}
          onPress={() => answer(() => skipReminder(app, reminder.id))}
        />
        {isPutOff(reminder) && (
          <Row
            title="Back to its own time"
            trailing={null}
            onPress={() => answer(() => cancelPutOff(app, reminder.id))}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
