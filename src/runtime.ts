import { createStore } from 'zustand/vanilla';
import { setDateOrder } from '@/lib/time/dateText';
import { openData } from '@/services/backups/recovery.service';
import { markChanged } from '@/services/commit';
import { createSettingsStore } from '@/stores/settings.store';
import type { AppRuntime, Status } from '@/types/app.types';
import type { Device } from '@/types/device.types';
import { oneAtATime } from './lib/async/oneAtATime';
import { runFollowUps } from './services/lifecycle/followUp.service';
import { readCachedSleep } from './services/sleep/sleep.service';

/** Opens the data and wires the stores. */
export function createRuntime(device: Device): AppRuntime {
  setDateOrder(device.isDayFirst);
  const settings = createSettingsStore(device.preferences);
  const { db, openFailure } = openData(device, settings);

  const followUps = oneAtATime(() => runFollowUps(app));
  const app: AppRuntime = {
    device,
    db,
    now: device.now,
    zoneAtStart: device.timeZone(),
    settings,
    status: createStore<Status>(() => ({
      ...device.calendarStyle(),
      reminderBlock: null,
      areAlertsInDoubt: true,
      lastSleep: readCachedSleep(device.files),
      sleepObstacle: null,
      failedFollowUps: [],
      openFailure,
      isRecoveryOffered: false,
      coveredSince: settings.getState().lock === 'on' ? 0 : null,
      transfer: null,
      screenRequest: null,
    })),
    revision: createStore(() => 0),
    clock: createStore(() => device.now()),
    requestFollowUps: followUps.request,
    settled: followUps.settled,
  };

  app.settings.subscribe(() => markChanged(app));
  return app;
}
