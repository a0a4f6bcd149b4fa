import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'awhile.background';
const MINUTES_BETWEEN_RUNS = 4 * 60;

export function onBackgroundRun(run: () => Promise<void>): void {
  defineTask(TASK, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  void registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_RUNS });
}
