import '../global.css';
import './browserQuirks';
import { createPictures } from '@/device/pictures';
import { startApp } from '@/start';
import { createFakeClock } from '../test/fakes/clock';
import { createFakeScheduler } from '../test/fakes/scheduler';
import { createDevBilling } from './standIns/billing';
import { openBrowserDatabase } from './standIns/database';
import { BrowserDatePicker } from './standIns/DatePicker';
import { openBrowserFiles } from './standIns/files';

async function startPreview() {
  const db = await openBrowserDatabase();
  startApp({
    platform: 'android',
    openDatabase: () => db,
    preferences: localStorage,
    now: () => Date.now(),
    newId: () => crypto.randomUUID(),
    calendarStyle: () => ({ uses24h: true, firstWeekday: 1 }),
    haptic: () => {},
    scheduler: createFakeScheduler(createFakeClock(Date.now())),
    billing: createDevBilling(localStorage),
    files: await openBrowserFiles(),
    pictures: createPictures(async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer())),
    openAppSettings: async () => {},
    DatePicker: BrowserDatePicker,
  });
}

void startPreview();
