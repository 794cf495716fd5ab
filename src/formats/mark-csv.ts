import Papa from 'papaparse';

import { errorBar, type Uncertainty } from '@/model/confidence';
import type { Configuration } from '@/model/configuration';
import { storable } from '@/model/limits';
import type { MarkList } from '@/model/mark-list';
import { fixed, trimmed } from '@/model/number-text';
import { decimalPlaces, scaleFormat, shownClicks } from '@/model/scale';

import { listCaveats, OFF_SCALE, OUT_OF_RANGE } from './list-words';

/** Tells spreadsheets that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Where numbers take a decimal comma, spreadsheets expect semicolons between the cells. */
export function writeMarkCsv(
  configuration: Configuration,
  { rows, placement }: MarkList,
  uncertainty: Uncertainty | null,
  decimalComma: boolean,
): string {
  const { sight, name } = configuration;
  const places = decimalPlaces(sight, 'auto') + 1;
  const local = (text: string) => (decimalComma ? text.replace('.', ',') : text);
  const inClicks = shownClicks(sight) ? scaleFormat(sight, 'auto').value : () => '';

  const table = rows.map((row) => {
    const { distance, unit } = storable(row);
    const start = [local(trimmed(distance, 4)), unit];
    if (row.scaleValue === null) return [...start, OUT_OF_RANGE, '', ''];
    const bar = errorBar(configuration, uncertainty, row);
    const notes = [inClicks(row.scaleValue).replace('-', 'minus '), row.offScale ? OFF_SCALE : ''];
    return [
      ...start,
      local(fixed(row.scaleValue, places)),
      bar ? local(fixed(bar.plusMinus, places)) : '',
      notes.filter(Boolean).join(' '),
    ];
  });

  // The name never starts its cell and is cut from no other, so no spreadsheet takes it for a formula.
  const plainName = name.replace(/[\p{Cc},;"|]+/gu, ' ');
  const title = [`# Sight marks for ${plainName}`, ...listCaveats(configuration, placement)].join(
    '. ',
  );
  const header = ['Distance', 'Unit', 'Mark', 'Plus or minus', 'Note'];
  const delimiter = decimalComma ? ';' : ',';
  return `${BYTE_ORDER_MARK}${Papa.unparse([[title], header, ...table], { delimiter })}\r\n`;
}
