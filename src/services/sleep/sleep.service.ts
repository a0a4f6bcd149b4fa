import { millisecondsInDay } from 'date-fns/constants';
import { strFromU8, strToU8 } from 'fflate';
import { lastNight } from '@/lib/sleep/sessions';
import { markChanged } from '@/services/commit';
import type { AppRuntime } from '@/types/app.types';
import type { Files } from '@/types/files.types';
import type { SleepObstacle, SleepSession } from '@/types/sleep.types';

/** Health data may not reach iCloud, so it stays out of the database and the settings. */
const CACHE = 'cache/last-sleep.txt';

/** For widgets and reminders, since the health store can be read only while the app is open. */
export function readCachedSleep(files: Files): SleepSession | null {
  const [start, end] = files.size(CACHE) ? strFromU8(files.read(CACHE)).split(' ').map(Number) : [];
  return start && end ? { start, end } : null;
}

export async function refreshSleep(app: AppRuntime): Promise<void> {
  const isOn = () => app.settings.getState().healthEnabled;
  const range = { from: app.now() - 2 * millisecondsInDay, to: app.now() };
  // A store that does not answer, such as HealthKit on a locked phone, leaves the last known sleep.
  const found = isOn() ? await app.device.sleep.readSessions(range).catch(() => null) : null;

  if (!isOn()) keep(app, null, null);
  else if (typeof found === 'string') keep(app, null, found);
  else if (found) keep(app, lastNight(found, range.to), null);
}

export async function connectSleep(app: AppRuntime): Promise<void> {
  app.settings.setState({ healthEnabled: true });
  await app.device.sleep.connect();
  await refreshSleep(app);
}

export async function disconnectSleep(app: AppRuntime): Promise<void> {
  app.settings.setState({ healthEnabled: false });
  await refreshSleep(app);
}

function keep(
  app: AppRuntime,
  lastSleep: SleepSession | null,
  sleepObstacle: SleepObstacle | null,
): void {
  const before = app.status.getState().lastSleep;
  app.status.setState({ lastSleep, sleepObstacle });
  if (before?.start === lastSleep?.start && before?.end === lastSleep?.end) return;

  markChanged(app);
  app.device.files.remove(CACHE);
  if (lastSleep) app.device.files.append(CACHE, strToU8(`${lastSleep.start} ${lastSleep.end}`));
}
