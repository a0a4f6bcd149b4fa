import { useNavigation } from '@react-navigation/native';
import { describeRun } from '@/lib/routines/routineText';
import type { RoutineStep } from '@/lib/routines/steps';
import { countOf } from '@/lib/text/text';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { useBurstToast } from '@/screens/app/logs/hooks/useBurstToast';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { runRoutine } from '@/services/routines/routine.service';
import { useApp } from '@/stores/useApp';
import type { Item } from '@/types/item.types';

export function useRunRoutine() {
  const app = useApp();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const burst = useBurstToast();
  const announce = useAnnounceLogs();

  const showSteps = (routine: Item) => openSheet('Steps', { routineId: routine.id });

  async function askFor(steps: RoutineStep[]) {
    for (const { item } of steps) {
      if (item.kind === 'list') await openSheet('Pick', { listId: item.id });
      else await openSheet('Page', { bookId: item.id });
    }
  }

  function run(routine: Item, chosenIds?: string[]) {
    const result = runRoutine(app, routine.id, chosenIds);
    const { logs, needAnswer, skipped } = result;

    if (logs.length > 0) {
      announce(logs, {
        title: `${routine.name}: logged ${countOf(logs.length, 'step')}`,
        name: routine.name,
        describe: () => describeRun(result),
        edit: () => openSheet('Run', { routineId: routine.id, logIds: logs.map(({ id }) => id) }),
        askMore: () => askFor(needAnswer),
      });
    } else if (needAnswer.length > 0) {
      void askFor(needAnswer);
    } else if (skipped.length > 0) {
      burst.tell(burst.current(), 'All done today', {
        label: 'Steps',
        onPress: () => showSteps(routine),
      });
    } else {
      navigation.navigate('RoutineBuilder', { kind: 'saved', routineId: routine.id });
    }
  }

  return { run, showSteps };
}
