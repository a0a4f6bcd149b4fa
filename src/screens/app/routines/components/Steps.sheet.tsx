import { useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheets';
import { CheckRow, Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { toggle } from '@/lib/collections';
import { describeStep } from '@/lib/routines/routineText';
import { countOf } from '@/lib/text/text';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import { getSteps } from '@/services/routines/routine.service';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';

export function StepsSheet({
  routine,
  onRun,
}: {
  routine: Item;
  onRun: (chosenIds: string[]) => void;
}) {
  const close = useCloseSheet();
  const attempt = useAttempt();
  const openItem = useOpenItem();
  const now = useNow();
  const steps = useRead(getSteps, routine.id);
  const [chosenIds, setChosenIds] = useState(
    steps.filter((step) => !step.isDone).map(({ item }) => item.id),
  );

  function run() {
    onRun(chosenIds);
    close();
  }

  return (
    <Sheet
      title={routine.name}
      detail={
        steps.length > 0
          ? 'Untick one to leave it out. Tick a done one to log it again.'
          : 'It has no steps yet.'
      }
    >
      <RowGroup>
        {steps.map((step) => {
          const { id, icon } = step.item;
          const row = { chip: icon, ...describeStep(step, now) };
          return step.runningSince === null ? (
            <CheckRow
              key={id}
              {...row}
              value={chosenIds.includes(id)}
              onChange={() => setChosenIds(toggle(chosenIds, id))}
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
