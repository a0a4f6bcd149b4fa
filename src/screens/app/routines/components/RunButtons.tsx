import { Button, ButtonRow } from '@/components/Button';
import { isDone } from '@/lib/routines/steps';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
import { getSteps } from '@/services/routines/step.service';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';

export function RunButtons({ routine }: { routine: Item }) {
  const { tap, hold } = useItemActions();
  const steps = useRead(getSteps, routine.id);
  const doneCount = steps.filter(isDone).length;

  if (steps.length === 0) return <Button label="Add steps" onPress={() => tap(routine)} />;
  return (
    <ButtonRow>
      {doneCount < steps.length && (
        <Button label={doneCount === 0 ? 'Log all' : 'Log the rest'} onPress={() => tap(routine)} />
      )}
      <Button variant="secondary" label="Choose steps" onPress={() => hold(routine)} />
    </ButtonRow>
  );
}
