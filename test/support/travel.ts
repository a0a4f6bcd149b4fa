import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process`, and `Date` follows only the real one.
const { env } = runInThisContext('process');
const home = env.TZ;

export function travelTo(zone) {
  env.TZ = zone;
}

afterEach(() => travelTo(home));
