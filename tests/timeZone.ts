import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process`. Only the real one moves the clock's zone.
const realEnv = runInThisContext('process').env;

export function inTimeZone(zone, work) {
  const before = realEnv.TZ;
  realEnv.TZ = zone;
  try {
    return work();
  } finally {
    if (before === undefined) delete realEnv.TZ;
    else realEnv.TZ = before;
  }
}
