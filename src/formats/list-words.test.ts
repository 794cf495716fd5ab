import { configuration, valueOf } from '@test/support/configurations';
import { record, trueMarks } from '@test/support/records';

import { acceptFit, enteredValues } from '@/model/accepted-fit';
import { markList } from '@/model/mark-list';

import { writeMarkCsv } from './mark-csv';
import { layOutListCard } from './print/card-layout';
import { layOutTape } from './print/tape-layout';

const OPTIONS = {
  paper: 'A4',
  decimals: 'auto',
  tapeWidthMm: 10,
  pointer: 'left',
  printScale: 1,
  copies: 1,
  ladderStepFps: null,
  printedAt: '2027-01-06T12:00:00Z',
};
const listOf = (config) => valueOf(markList(config));
const wordsOf = (layout) =>
  valueOf(layout)
    .pages.flat()
    .flatMap((shape) => shape.text ?? [])
    .join(' ');

test.each([
  ['A card', (config) => wordsOf(layOutListCard(config, listOf(config), OPTIONS))],
  ['A tape', (config) => wordsOf(layOutTape(config, OPTIONS))],
  ['A CSV', (config) => writeMarkCsv(config, listOf(config), null, false)],
])('%s says when its marks are not fitted, or the fit is out of date', (_, textOf) => {
  const unfitted = configuration({ marks: trueMarks(record(), [20, 60]) });
  const fitted = acceptFit(unfitted, enteredValues(unfitted), false);
  const changed = { ...fitted, arrow: { ...fitted.arrow, massGrains: 500 } };
  expect(textOf(unfitted)).toContain('The velocity is an estimate: the marks are not fitted');
  expect(textOf(fitted)).not.toMatch(/estimate|out of date/);
  expect(textOf(changed)).toContain('The fit is out of date');
});
