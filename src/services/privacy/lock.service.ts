import { millisecondsInMinute } from 'date-fns/constants';
import { finishAll } from '@/lib/async/finishAll';
import { Refusal } from '@/lib/errors/refusal';
import type { AppRuntime } from '@/types/app.types';

const GRACE_MS = millisecondsInMinute;

/** Covering on the way out means that nothing shows on the way back in. */
export function coverOnLeaving(app: AppRuntime): void {
  if (app.settings.getState().lock !== 'on') return;
  app.status.setState(({ coveredSince }) => ({ coveredSince: coveredSince ?? app.now() }));
}

/** Asks, unless the app was left within the last minute or the phone has no lock any more. */
export async function unlock(app: AppRuntime): Promise<void> {
  const { coveredSince } = app.status.getState();
  if (coveredSince === null) return;

  if (Math.abs(app.now() - coveredSince) >= GRACE_MS) {
    app.status.setState({ coveredSince: 0 });
    if (!(await app.device.lock.isSetUp())) app.settings.setState({ lock: 'lapsed' });
    else if (!(await app.device.lock.verify())) return;
  }
  app.status.setState({ coveredSince: null });
}

/** Switching it either way takes the phone's lock, which also shows that it works. */
export async function setLock(app: AppRuntime, isOn: boolean): Promise<void> {
  if (!(await app.device.lock.isSetUp())) throw new Refusal('Give your phone a passcode first.');
  if (await app.device.lock.verify()) app.settings.setState({ lock: isOn ? 'on' : 'off' });
}

/** The alerts in the tray cannot be reworded, so they go. */
export async function setHidesNames(app: AppRuntime, hidesNames: boolean): Promise<void> {
  const { scheduler } = app.device;
  app.settings.setState({ hidesNames });
  if (hidesNames)
    await finishAll((await scheduler.listShown()).map(({ id }) => scheduler.dismiss(id)));
}
