/** An expected failure: a tag for code, and a sentence for the archer. */
export interface Failure<Reason extends string = string> {
  ok: false;
  reason: Reason;
  message: string;
}

export type Result<Value = void, Reason extends string = string> =
  { ok: true; value: Value } | Failure<Reason>;

export const success = <Value>(value: Value) => ({ ok: true, value }) as const;

export const done = success(undefined);

export function failure<Reason extends string>(reason: Reason, message: string): Failure<Reason> {
  return { ok: false, reason, message };
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
