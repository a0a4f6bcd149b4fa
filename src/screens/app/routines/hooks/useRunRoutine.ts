import { useNavigation } from '@react-navigation/native';
import type { Action } from '@/components/Button';
import { useToasts } from '@/components/overlays/useToasts';
import { describeRun } from '@/lib/routines/routineText';
import type { RoutineStep } from '@/lib/routines/steps';
import { countOf } from '@/lib/text/text';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { runRoutine } from '@/services/routines/routine.service';
import { useApp } from '@/stores/useApp';
import type { Item } from '@/types/item.types';

export function useRunRoutine() {
  const app = useApp();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const toasts = useToasts();
  const announce = useAnnounceLogs();

  const showSteps = (routine: Item) => openSheet('Steps', { routineId: routine.id });

  function toQuestion({ item }: RoutineStep): Action {
    return item.kind === 'list'
      ? { label: `Choose: ${item.name}`, onPress: () => openSheet('Pick', { listId: item.id }) }
      : { label: `Log page: ${item.name}`, onPress: () => openSheet('Page', { bookId: item.id }) };
  }

  function run(routine: Item, chosenIds?: string[]) {
    const result = runRoutine(app, routine.id, chosenIds);
    const { logs, needAnswer, skipped } = result;
    const steps = { label: 'Steps', onPress: () => showSteps(routine) };
    const questions = needAnswer.map(toQuestion);

    if (logs.length > 0) {
      announce(logs, {
        title: `${routine.name}: logged ${countOf(logs.length, 'step')}`,
        describe: () => describeRun(result),
        edit: () => openSheet('Run', { routineId: routine.id, logIds: logs.map(({ id }) => id) }),
        extras: [...questions, steps],
      });
    } else if (questions[0]) {
      questions[0].onPress();
    } else if (skipped.length > 0) {
      toasts.show({ title: 'All done today', detail: routine.name, actions: [steps] });
    } else {
      navigation.navigate('RoutineBuilder', { kind: 'saved', routineId: routine.id });
    }
  }

  return { run, showSteps };
}
