/** Marks under column names, or beside row names. */
import Papa from 'papaparse';

import {
  isSetAside,
  problem,
  splitDistance,
  unitNamed,
  type Finding,
  type Line,
  type RawMark,
} from './cells';
import { readHeader, roleOf, unitIn, type Header } from './header';
import { readLooseLine } from './loose-lines';

const SPACES = ' ';
const DELIMITERS = ['\t', ';', '|', ',', SPACES];
const TOTAL = /^(?:grand |sub)?(?:totale?|sum(?:me)?|gesamt):?$/i;
const LINES_ABOVE_A_HEADER = 50;

export type FoundLine = Line & Finding;

const tidy = (cells: string[]) => cells.map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));

function cellsOf(text: string, delimiter: string): string[] {
  if (delimiter !== SPACES) return tidy(Papa.parse<string[]>(text, { delimiter }).data[0] ?? []);
  // Aligned columns are two or more spaces apart. Otherwise a unit stays with the word before it.
  const words = text.trim().split(/ {2}/.test(text.trim()) ? / {2,}/ : ' ');
  return words.reduce<string[]>((cells, word) => {
    const follows =
      cells.length > 0 && (word.startsWith('(') || (unitNamed(word) && !/ {2}/.test(text)));
    cells.push(follows ? `${cells.pop()} ${word}` : word);
    return cells;
  }, []);
}

/** A quoted cell may span lines, so the rows are cut by the CSV parser. */
function rowsOf(lines: Line[], delimiter: string): (Line & { cells: string[] | null })[] {
  if (delimiter === SPACES)
    return lines.map((line) => ({ ...line, cells: cellsOf(line.text, SPACES) }));
  const text = lines.map((line) => line.text).join('\n');
  const rows: ReturnType<typeof rowsOf> = [];
  let [cursor, index] = [0, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      if (index < lines.length)
        rows.push({ ...lines[index]!, cells: errors.length ? null : tidy(data) });
      index += text.slice(cursor, meta.cursor).split('\n').length - 1;
      cursor = meta.cursor;
    },
  });
  return rows;
}

function readRow(header: Header, cells: string[], delimiter: string): Finding {
  const cell = (index?: number) => (index === undefined ? '' : (cells[index] ?? ''));
  if (TOTAL.test(cells.find(Boolean) ?? '')) return problem('it is a total, not a mark');
  const spilled = cells.slice(header.roles.length).some((extra) => /^[\d.,+-]/.test(extra));
  const marks: RawMark[] = [];
  for (const columns of header.groups) {
    const [value, clicks] = [cell(columns.mark), cell(columns.clicks)];
    if (!cell(columns.distance) && !value && header.groups.length > 1) continue;
    const next = columns.mark + 1;
    const splitAtComma =
      header.roles[next] === 'note' && /^-?\d+,\d+$/.test(`${value},${cell(next)}`);
    if (spilled || (delimiter === ',' && splitAtComma)) {
      return problem(
        'it has more numbers than columns. With decimal commas, separate the cells with semicolons',
      );
    }
    const { distance, unit } = splitDistance(cell(columns.distance));
    const unitCell = cell(columns.unit);
    if (unitCell && !unitNamed(unitCell))
      return problem(`“${unitCell.slice(0, 20)}” is not yards, metres or feet`);
    marks.push({
      distance,
      unit: unit ?? unitNamed(unitCell) ?? columns.headerUnit,
      value: clicks ? `${value}t ${clicks}c` : value,
      date: cell(header.date),
    });
  }
  return marks.length > 0 ? { kind: 'marks', marks } : problem('it has no distance and no mark');
}

function readRows(first: Header, lines: Line[], delimiter: string): FoundLine[] {
  let header = first;
  return rowsOf(lines, delimiter).map(({ cells, ...line }, index): FoundLine => {
    if (!cells) return { ...line, ...problem('a quotation mark is not closed') };
    const hasDigits = cells.some((cell) => /\d/.test(cell));
    const repeated = hasDigits ? null : readHeader(cells);
    const namesItsColumns = cells.some((cell) => roleOf(cell) === 'mark');
    if (repeated && typeof repeated !== 'string' && namesItsColumns) {
      header = repeated;
      return { ...line, kind: 'heading', unit: null };
    }
    const unitBelowHeader =
      index === 0 && !hasDigits && unitNamed(cells[header.groups[0]!.distance] ?? '');
    if (unitBelowHeader) return { ...line, kind: 'heading', unit: unitBelowHeader };

    const text = line.text.trim();
    const { distance, headerUnit } = header.groups[0]!;
    const isTyped = delimiter === SPACES && header.roles.length === 2 && distance === 0;
    if (isTyped || cells.length === 1 || isSetAside(text)) {
      return { ...line, ...readLooseLine(text, false, headerUnit) };
    }
    return { ...line, ...readRow(header, cells, delimiter) };
  });
}

/** "Distance 20 30 40" above "Mark 2.1 2.9 3.7". */
function readSideways(names: string[], below: Line, delimiter: string): Finding | null {
  const [label = '', ...distances] = names;
  if (roleOf(label) !== 'distance' || !/^\d/.test(distances[0] ?? '')) return null;
  const [valueLabel = '', ...values] = cellsOf(below.text, delimiter);
  if (!['mark', 'maybeMark'].includes(roleOf(valueLabel))) return null;
  if (values.filter(Boolean).length !== distances.filter(Boolean).length) {
    return problem('it does not have one mark for each distance above it');
  }
  const marks = distances.flatMap((cell, index) => {
    const { distance, unit } = splitDistance(cell);
    return cell ? [{ distance, unit: unit ?? unitIn(label), value: values[index] ?? '' }] : [];
  });
  return { kind: 'marks', marks };
}

export interface Table {
  /** The lines from `start` up to `end` are the table's; the others are loose. */
  start: number;
  end: number;
  found: FoundLine[];
}

export function findTable(lines: Line[]): Table | null {
  const candidates = lines.slice(0, LINES_ABOVE_A_HEADER).map((line, start) => ({ line, start }));
  let table: (() => Table) | null = null;
  for (const { line, start } of candidates) {
    const text = line.text.trim();
    if (text.startsWith('#') || text.length > 2000) continue;
    // The header is the last one above the first row of numbers: a title can look like one.
    if (table && /^\W*\d/.test(text)) break;
    const heading: FoundLine = { ...line, kind: 'heading', unit: null };
    for (const delimiter of DELIMITERS.filter((candidate) => line.text.includes(candidate))) {
      const cells = cellsOf(line.text, delimiter);
      const below = lines[start + 1];
      const sideways = below && readSideways(cells, below, delimiter);
      if (sideways) return { start, end: start + 2, found: [heading, { ...below, ...sideways }] };

      const header = readHeader(cells);
      const isProse =
        delimiter === SPACES &&
        !/ {2}/.test(text) &&
        (cells.length > 3 || typeof header === 'string' || header?.roles.includes('other'));
      const isUnitsRow =
        table && cells.every((cell) => !['mark', 'maybeMark'].includes(roleOf(cell)));
      if (!header || isProse || isUnitsRow) continue;
      table = () => ({
        start,
        end: lines.length,
        found:
          typeof header === 'string'
            ? [{ ...line, ...problem(header) }]
            : [heading, ...readRows(header, lines.slice(start + 1), delimiter)],
      });
      break;
    }
  }
  return table?.() ?? null;
}
