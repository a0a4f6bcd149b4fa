import { Refusal } from '@/lib/errors/refusal';
import type { AppRuntime } from '@/types/app.types';
import type { Progress } from '@/types/backup.types';

/** Work this long, plus one more step, still fits in a frame. */
const SLICE_MS = 5;

/** Starts a stage of the job under this label. */
export type Stage = (label: string) => Progress;

/**
 * Runs a backup, restore or export. Only one runs at a time, since they share the scratch folder.
 */
export async function runTransfer<T>(
  app: AppRuntime,
  job: (stage: Stage) => Promise<T>,
): Promise<T> {
  if (app.status.getState().transfer) {
    throw new Refusal('A backup is under way. Try again in a moment.');
  }
  const { files } = app.device;
  let sliceStart = -Infinity;

  const stage: Stage = (label) => async (fraction) => {
    const isNewStage = app.status.getState().transfer?.label !== label;
    if (!isNewStage && performance.now() - sliceStart < SLICE_MS) return;
    app.status.setState({ transfer: { label, fraction } });
    await app.device.giveWay();
    sliceStart = performance.now();
  };

  try {
    await stage('Getting ready')(0);
    files.list('scratch').forEach((name) => files.remove(`scratch/${name}`));
    return await job(stage);
  } finally {
    app.status.setState({ transfer: null });
    app.requestFollowUps();
  }
}

/** Resolves when the transfer under way ends. */
export function transferEnd(app: AppRuntime): Promise<void> {
  return new Promise((resolve) => {
    const stop = app.status.subscribe(({ transfer }) => {
      if (transfer) return;
      stop();
      resolve();
    });
  });
}
