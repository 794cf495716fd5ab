import { fromRecord } from '@/formats/configuration-record';

import { record } from './records';

export function testStamps() {
  let ids = 0;
  let seconds = 0;
  return {
    newId: () => `id${++ids}-${Math.random().toString(36).slice(2, 8)}`,
    now: () => new Date(Date.UTC(2027, 0, 6, 12, 0, seconds++)).toISOString(),
  };
}

/** The value of a result that must have succeeded. */
export function valueOf(result) {
  if (!result.ok) throw new Error(result.message);
  return result.value;
}

export const configuration = (overrides) => valueOf(fromRecord(record(overrides), testStamps()));
