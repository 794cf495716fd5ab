const NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

/** A number as people type it, with a decimal point or comma. Null for anything else, blanks too. */
export function parseNumber(text: string): number | null {
  const plain = text.normalize('NFKC').trim().replace(/^[−–]/, '-');
  const value = NUMBER.test(plain) ? Number(plain.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : null;
}

/** A fixed number of places, never "-0.0". */
export function fixed(value: number, places: number): string {
  const text = value.toFixed(places);
  return Number(text) === 0 ? text.replace('-', '') : text;
}

/** Up to `places`, without trailing zeros. */
export function trimmed(value: number, places = 2): string {
  const text = fixed(value, places);
  return places > 0 ? text.replace(/\.?0+$/, '') : text;
}

export function withSign(text: string): string {
  return text.startsWith('-') || !/[1-9]/.test(text) ? text : `+${text}`;
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
