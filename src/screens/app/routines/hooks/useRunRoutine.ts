import { useNavigation } from '@react-navigation/native';
import { describeRun, stepNames } from '@/lib/routines/routineText';
import { isDone, type RoutineRun } from '@/lib/routines/steps';
import { countOf } from '@/lib/text/text';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { useBurstToast } from '@/screens/app/logs/hooks/useBurstToast';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { addPastRun, runRoutine } from '@/services/routines/routine.service';
import { useApp } from '@/stores/useApp';
import type { Item } from '@/types/item.types';
import type { Day } from '@/types/time.types';
import { useRoutineQuestions } from './useRoutineQuestions';

export function useRunRoutine() {
  const app = useApp();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const burst = useBurstToast();
  const announce = useAnnounceLogs();
  const questions = useRoutineQuestions();

  const showSteps = (routine: Item) => openSheet('Steps', { routineId: routine.id });

  async function askPages({ needPage }: RoutineRun) {
    for (const { itemId, routineId } of needPage)
      await openSheet('Page', { bookId: itemId, routineId });
  }

  function announceRun(routine: Item, result: RoutineRun, askMore?: () => Promise<void>) {
    const logIds = result.logs.map(({ id }) => id);
    announce(result.logs, {
      title: `${routine.name}: logged ${countOf(logIds.length, 'step')}`,
      name: routine.name,
      describe: () => describeRun(result),
      edit: () => openSheet('Run', { routineId: routine.id, logIds }),
      askMore,
    });
  }

  function tellNothingLogged(routine: Item, { skipped }: RoutineRun, allDone: string) {
    const left = skipped.filter((step) => !isDone(step));
    const title = left.length > 0 ? `Couldn’t log ${stepNames(left)}` : allDone;
    burst.tell(burst.current(), title, { label: 'Steps', onPress: () => showSteps(routine) });
  }

  async function run(routine: Item, chosenIds?: string[]) {
    await questions.askMembers(routine.id);
    await questions.askSharing(routine.id);

    const result = runRoutine(app, routine.id, chosenIds);
    if (result.logs.length > 0)
      announceRun(routine, result, () => askPages(result).then(questions.offerLateDay));
    else if (result.needPage.length > 0) await askPages(result);
    else if (result.skipped.length > 0) tellNothingLogged(routine, result, 'All done today');
    else navigation.navigate('RoutineBuilder', { kind: 'saved', routineId: routine.id });
  }

  function runOnPastDay(routine: Item, day: Day) {
    const result = addPastRun(app, routine.id, day);
    if (result.logs.length > 0) announceRun(routine, result);
    else tellNothingLogged(routine, result, 'That day lacks nothing');
  }

  return { run, runOnPastDay, showSteps };
}
