import { Refusal } from '@/lib/errors/refusal';
import type { AppRuntime } from '@/types/app.types';
import type { Progress, Transfer } from '@/types/backup.types';
import { hasOwnData } from './recovery.service';

/** Work this long, plus one more step, still fits in a frame. */
const SLICE_MS = 5;

/** Starts a stage of the job under this label. */
export type Stage = (label: string) => Progress;

/** Runs a backup, restore, export or import. Only one runs at a time, since they share the scratch folder. */
export async function runTransfer<T>(
  app: AppRuntime,
  kind: Transfer['kind'],
  job: (stage: Stage) => Promise<T>,
): Promise<T> {
  const running = app.status.getState().transfer;
  if (running) throw new Refusal(`The ${running.kind} is still under way. Try again in a moment.`);
  let sliceStart = 0;

  const stage: Stage = (label) => async (fraction) => {
    const isNewStage = app.status.getState().transfer?.label !== label;
    if (!isNewStage && performance.now() - sliceStart < SLICE_MS) return;
    app.status.setState({ transfer: { kind, label, fraction } });
    await app.device.giveWay();
    sliceStart = performance.now();
  };

  try {
    await stage('Getting ready')(0);
    clearScratch(app);
    return await job(stage);
  } finally {
    app.status.setState({ transfer: null });
    app.requestFollowUps();
    clearScratch(app);
  }
}

function clearScratch({ device: { files } }: AppRuntime): void {
  files.list('scratch').forEach((name) => files.remove(`scratch/${name}`));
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

/** The stage of a restore during which the database is overwritten. */
export const REPLACING = 'Restoring';

/** For a press outside the app: saves it as soon as there is a database to save it in. */
export async function whenWritable<T>(app: AppRuntime, write: () => T): Promise<T> {
  const isReplacing = app.status.getState().transfer?.label === REPLACING;
  if (isReplacing || app.db.isInTransactionSync()) await transferEnd(app);
  if (!hasOwnData(app)) throw new Error('The data is not open.');
  return write();
}
