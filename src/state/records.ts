import { action, makeObservable, observable } from 'mobx';

import { FORMAT_VERSION, parseJson, type ReadFailure } from '@/formats/versioned';
import { done, failure, messageOf, type Result } from '@/model/result';

import type { KeyValueStorage } from './storage';

export interface UnreadableRecord {
  key: string;
  text: string;
  reason: ReadFailure;
  message: string;
}

export type WriteResult = Result<void, 'unreadable' | 'write-failed'>;

/** Versioned JSON records. One that cannot be read is reported, and nothing is written over it. */
export class Records {
  readonly unreadable = observable.map<string, UnreadableRecord>({}, { deep: false });

  constructor(readonly storage: KeyValueStorage) {
    makeObservable(this, { read: action, remove: action });
  }

  read<Value>(key: string, decode: (record: unknown) => Result<Value, ReadFailure>): Value | null {
    const text = this.storage.get(key);
    this.unreadable.delete(key);
    if (text === undefined) return null;
    const json = parseJson(text);
    const read = json.ok ? decode(json.value) : json;
    if (read.ok) return read.value;
    this.unreadable.set(key, { key, text, reason: read.reason, message: read.message });
    return null;
  }

  write(key: string, record: object): WriteResult {
    if (this.unreadable.has(key)) {
      return failure(
        'unreadable',
        'Not saved: the stored record cannot be read, and is left as it is.',
      );
    }
    return this.attempt(() =>
      this.storage.set(key, JSON.stringify({ version: FORMAT_VERSION, ...record })),
    );
  }

  remove(key: string): WriteResult {
    const result = this.attempt(() => this.storage.remove(key));
    if (result.ok) this.unreadable.delete(key);
    return result;
  }

  private attempt(change: () => void): WriteResult {
    try {
      change();
      return done;
    } catch (error) {
      return failure(
        'write-failed',
        `Not saved: storage is full or not working. Free some space and try again. (${messageOf(error)})`,
      );
    }
  }
}
