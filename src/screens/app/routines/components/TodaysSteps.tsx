import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { describeStep } from '@/lib/routines/routineText';
import { getSteps } from '@/services/routines/routine.service';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';

export function TodaysSteps({ routine }: { routine: Item }) {
  const now = useNow();
  const steps = useRead(getSteps, routine.id);
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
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
  );
}
