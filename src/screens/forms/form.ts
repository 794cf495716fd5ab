/**
 * A field shows its stored value until the archer types in it. An untouched field therefore keeps
 * that value exactly, however it was rounded or converted for display, and follows other windows.
 */
import { action, makeObservable, observableRef } from 'mobx';

export interface FormField {
  readonly dirty: boolean;
  /** Another window changed the stored value after the archer began to edit it. */
  readonly overtaken: boolean;
  readonly problem: string | null;
  reveal(focus: boolean): void;
  /** Accepts the stored value as the one being edited. */
  rebase(): void;
  reset(): void;
}

export class Field<Value> implements FormField {
  private edit: { value: Value; over: Value } | null = null;
  /** Errors wait until the archer leaves the field or tries to save. */
  revealed = false;
  focusRequests = 0;

  constructor(
    private readonly stored: () => Value,
    private readonly check: (value: Value) => string | null = () => null,
  ) {
    makeObservable<this, 'edit'>(this, {
      edit: observableRef,
      revealed: observableRef,
      focusRequests: observableRef,
      set: action,
      reveal: action,
      focus: action,
      rebase: action,
      reset: action,
    });
  }

  get value(): Value {
    return this.edit ? this.edit.value : this.stored();
  }

  get dirty(): boolean {
    return this.value !== this.stored();
  }

  get overtaken(): boolean {
    return this.dirty && this.edit?.over !== this.stored();
  }

  get problem(): string | null {
    return this.check(this.value);
  }

  get shownProblem(): string | null {
    return this.revealed ? this.problem : null;
  }

  set(value: Value): void {
    this.edit = { value, over: this.edit ? this.edit.over : this.stored() };
  }

  reveal(focus: boolean): void {
    this.revealed = true;
    if (focus) this.focus();
  }

  focus(): void {
    this.focusRequests++;
  }

  rebase(): void {
    this.edit &&= { ...this.edit, over: this.stored() };
  }

  reset(): void {
    this.edit = null;
    this.revealed = false;
  }
}

/** A field made of others, which are validated and reset together. */
export abstract class CompoundField implements FormField {
  protected abstract readonly parts: FormField[];

  get dirty(): boolean {
    return this.parts.some((part) => part.dirty);
  }

  get overtaken(): boolean {
    return this.parts.some((part) => part.overtaken);
  }

  get problem(): string | null {
    return this.parts.find((part) => part.problem)?.problem ?? null;
  }

  reveal(focus: boolean): void {
    const first = this.parts.find((part) => part.problem);
    for (const part of this.parts) part.reveal(focus && part === first);
  }

  rebase(): void {
    for (const part of this.parts) part.rebase();
  }

  reset(): void {
    for (const part of this.parts) part.reset();
  }
}

class Form extends CompoundField {
  constructor(protected readonly parts: FormField[]) {
    super();
  }
}

/** Named fields that also act as one. */
export function formOf<Fields extends Record<string, FormField>>(
  fields: Fields,
): Fields & FormField {
  return Object.assign(new Form(Object.values(fields)), fields);
}
