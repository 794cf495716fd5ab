/** Text by key. `set` and `remove` throw when they fail. */
export interface KeyValueStorage {
  /** Why nothing will outlast this run, as when a browser blocks storage. */
  readonly temporaryBecause: string | null;
  keys(): string[];
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  /** Another window wrote a key; null when any may have changed. */
  onChangeElsewhere(listener: (key: string | null) => void): () => void;
}

export const SETTINGS_KEY = 'settings';
export const CONFIGURATION_PREFIX = 'configuration.';
export const ENTITLEMENT_PREFIX = 'entitlement.';
