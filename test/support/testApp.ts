import initSqlJs from 'sql.js';
import { registerHandlers } from '@/headless/handlers';
import { createRuntime } from '@/runtime';
import { createSqlJsDatabases } from '../fakes/database';
import { createFakeDevice } from '../fakes/device';
import { at } from './time';

let sqlJs;
beforeAll(async () => {
  sqlJs = await initSqlJs();
});

export const createTestDatabases = (bytes?) => createSqlJsDatabases(sqlJs, bytes);

export const openTestDatabase = (bytes?) => createTestDatabases(bytes).openDatabase();

/** The real runtime, services and SQLite, on a fake phone whose clock moves only when told to. */
export function createTestApp({
  now = '2027-03-01T08:00',
  plan = 'free',
  onboarded = true,
  database = undefined,
  platform = process.env.EXPO_OS ?? 'android',
} = {}) {
  const device = createFakeDevice(createTestDatabases(database), at(now), platform);
  device.billing.status = plan;
  const app = launch(device);
  app.settings.setState({ onboarded, isPro: plan === 'pro' });
  return app;
}

/** Starts the app on a phone. On one that has run it before, this is a restart. */
export function launch(device: ReturnType<typeof createFakeDevice>) {
  const app = createRuntime(device);
  registerHandlers(app);
  return Object.assign(app, {
    device,
    advance: device.scheduler.advance,
    advanceTo: (time: string) => device.scheduler.advance(at(time) - app.now()),
  });
}

export function countRows(app, table) {
  return app.db.getFirstSync(`SELECT count(*) AS count FROM ${table}`).count;
}

/** From now on, SQLite refuses a new log once there are this many. */
export function fillDisk(app, logCount = 0) {
  app.db.execSync(`
    CREATE TRIGGER diskFull BEFORE INSERT ON logs WHEN (SELECT count(*) FROM logs) >= ${logCount}
    BEGIN SELECT raise(ABORT, 'database or disk is full'); END`);
}
