import '../global.css';
import './browserQuirks';
import { startApp } from '@/start';
import { createFakeClock } from '../test/fakes/clock';
import { createFakeScheduler } from '../test/fakes/scheduler';
import { createDevBilling } from './standIns/billing';
import { openBrowserDatabase } from './standIns/database';
import { BrowserDatePicker } from './standIns/DatePicker';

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
    DatePicker: BrowserDatePicker,
  });
}

void startPreview();
