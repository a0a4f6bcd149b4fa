import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button, ButtonRow } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { describeStep } from '@/lib/routines/routineText';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
import { getSteps } from '@/services/routines/routine.service';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';

export function TodaysSteps({ routine }: { routine: Item }) {
  const { tap, hold } = useItemActions();
  const now = useNow();
  const steps = useRead(getSteps, routine.id);
  const doneCount = steps.filter((step) => step.isDone).length;

  if (steps.length === 0) return <Button label="Add steps" onPress={() => tap(routine)} />;

  return (
    <>
      <RowGroup
        caption={
          doneCount === steps.length ? 'All done today' : `Today: ${doneCount} of ${steps.length}`
        }
      >
        {steps.map((step) => (
          <Row
            key={step.item.id}
            chip={step.item.icon}
            trailing={step.isDone && <Icon icon={CircleCheck} size={24} tone="accent" />}
            {...describeStep(step, now)}
          />
        ))}
      </RowGroup>
      <ButtonRow>
        {doneCount < steps.length && (
          <Button
            label={doneCount === 0 ? 'Log all' : 'Log the rest'}
            onPress={() => tap(routine)}
          />
        )}
        <Button variant="secondary" label="Choose steps" onPress={() => hold(routine)} />
      </ButtonRow>
    </>
  );
}
