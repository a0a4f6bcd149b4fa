import { useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { CheckRow, Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { toggle } from '@/lib/collections';
import { describeStep } from '@/lib/routines/routineText';
import { isDone, type RoutineStep } from '@/lib/routines/steps';
import { countOf } from '@/lib/text/text';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { findItem } from '@/services/items/item.service';
import { getSteps } from '@/services/routines/step.service';
import { useStatus } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import { useRunRoutine } from '../hooks/useRunRoutine';

export function StepsSheet({ routineId }: SheetParams['Steps']) {
  const routines = useRunRoutine();
  const close = useCloseSheet();
  const attempt = useAttempt();
  const openItem = useOpenItem();
  const now = useNow();
  const uses24h = useStatus('uses24h');
  const routine = useRead(findItem, routineId);
  const steps = useRead(getSteps, routineId);
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  if (!routine) return <DeletedSheet />;

  // A step starts out ticked unless it is done.
  const isChosen = (step: RoutineStep) => toggledIds.includes(step.itemId) === isDone(step);
  const chosenIds = steps
    .filter((step) => isChosen(step) && step.runningSince === null)
    .map(({ itemId }) => itemId);

  const run = () => {
    close();
    return routines.run(routine, chosenIds);
  };

  return (
    <Sheet
      title={routine.name}
      hasChanges={toggledIds.length > 0}
      detail={
        steps.length > 0
          ? 'Untick one to leave it out. Tick a done one to log it again.'
          : 'It has no steps yet.'
      }
    >
      <RowGroup>
        {steps.map((step) => {
          const { id, icon } = step.item;
          const row = { chip: icon, ...describeStep(step, now, uses24h) };
          return step.runningSince === null ? (
            <CheckRow
              key={id}
              {...row}
              value={chosenIds.includes(id)}
              onChange={() => setToggledIds(toggle(toggledIds, id))}
            />
          ) : (
            <Row key={id} {...row} />
          );
        })}
      </RowGroup>
      <Button
        label={`Log ${countOf(chosenIds.length, 'step')}`}
        isDisabled={chosenIds.length === 0}
        onPress={() => attempt(run)}
      />
      <Button
        variant="ghost"
        label="Routine details"
        className="-my-2"
        onPress={() => openItem(routine)}
      />
    </Sheet>
  );
}
