import { useNavigation } from '@react-navigation/native';
import { useSheets } from '@/components/overlays/sheets';
import { useToasts } from '@/components/overlays/toasts';
import { describeRun } from '@/lib/routines/routineText';
import { countOf } from '@/lib/text/text';
import { PageSheet } from '@/screens/app/books/components/Page.sheet';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { runRoutine } from '@/services/routines/routine.service';
import { useApp } from '@/stores/useApp';
import type { Item } from '@/types/item.types';
import { RunSheet } from '../components/Run.sheet';
import { StepsSheet } from '../components/Steps.sheet';

export function useRunRoutine() {
  const app = useApp();
  const navigation = useNavigation();
  const sheets = useSheets();
  const toasts = useToasts();
  const announce = useAnnounceLogs();

  function showSteps(routine: Item) {
    sheets.open(<StepsSheet routine={routine} onRun={(chosenIds) => run(routine, chosenIds)} />);
  }

  function run(routine: Item, chosenIds?: string[]) {
    const result = runRoutine(app, routine.id, chosenIds);
    const { logs, needAnswer, skipped } = result;
    const steps = { label: 'Steps', onPress: () => showSteps(routine) };
    const pages = needAnswer.map(({ item }) => ({
      label: `Log page: ${item.name}`,
      onPress: () => sheets.open(<PageSheet book={item} />),
    }));

    if (logs.length > 0) {
      announce(logs, {
        title: `${routine.name}: logged ${countOf(logs.length, 'step')}`,
        describe: () => describeRun(result),
        edit: () =>
          sheets.open(<RunSheet title={routine.name} logIds={logs.map(({ id }) => id)} />),
        extras: [...pages, steps],
      });
    } else if (pages[0]) {
      pages[0].onPress();
    } else if (skipped.length > 0) {
      toasts.show({ title: 'All done today', detail: routine.name, actions: [steps] });
    } else {
      navigation.navigate('RoutineBuilder', { kind: 'saved', routineId: routine.id });
    }
  }

  return { run, showSteps };
}
