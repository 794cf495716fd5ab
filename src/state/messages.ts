import { action, makeObservable, observableRef } from 'mobx';

import type { Result } from '@/model/result';

export interface Message {
  text: string;
  isError: boolean;
  undo?: () => Result<unknown>;
}

/** The one passing message at the foot of the screen. */
export class Messages {
  current: Message | null = null;

  constructor() {
    makeObservable(this, { current: observableRef, say: action, report: action, dismiss: action });
  }

  say(text: string, undo?: Message['undo']): void {
    this.current = { text, isError: false, undo };
  }

  /** Shows a failure, and says whether all went well. */
  report(result: Result<unknown>): boolean {
    if (!result.ok) this.current = { text: result.message, isError: true };
    return result.ok;
  }

  dismiss(): void {
    this.current = null;
  }
}
