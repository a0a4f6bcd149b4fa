import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { describeLeftOut, describeProgress, describeStep } from '@/lib/routines/routineText';
import { isDone } from '@/lib/routines/steps';
import { getLeftOutSteps, getSteps } from '@/services/routines/step.service';
import { useStatus } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';

export function TodaysSteps({ routine }: { routine: Item }) {
  const now = useNow();
  const uses24h = useStatus('uses24h');
  const leftOut = useRead(getLeftOutSteps, routine.id);
  const steps = useRead(getSteps, routine.id);

  return (
    <RowGroup caption={describeProgress(steps)}>
      {steps.map((step) => (
        <Row
          key={step.item.id}
          chip={step.item.icon}
          trailing={isDone(step) && <Icon icon={CircleCheck} size={24} tone="accent" />}
          {...describeStep(step, now, uses24h)}
        />
      ))}
      {leftOut.map(({ item }) => (
        <Row key={item.id} icon={EyeOff} title={item.name} detail={describeLeftOut(item)} />
      ))}
    </RowGroup>
  );
}
