/** Every screen and state of the app, and how to reach it. */
import { ALL_FEATURES, record, storedTexts, trueMarks } from '../support/records';

const rounded = (marks, slips = {}) =>
  marks.map(({ distance, scaleValue }) => ({
    distance,
    scaleValue: Number((scaleValue + (slips[distance] ?? 0)).toFixed(1)),
  }));

const marks = trueMarks(
  record({ arrow: { velocityFps: 262, dragFactor: 0.00041 } }),
  [10, 20, 30, 40, 50, 60],
  -15,
);
const range = { rangeStart: 10, rangeEnd: 100, rangeStep: 5 };
const pins = [20, 30, 40].map((distance) => ({ distance, unit: 'yd' }));
const air = {
  on: true,
  marks: { altitudeM: 0, temperatureC: 15 },
  today: { altitudeM: 2000, temperatureC: 28 },
};
const axcel = {
  name: 'Axcel',
  catalogueId: 'axcel',
  unitsPerTravel: 100,
  travelMm: 79.375,
  clicksPerTurn: 20,
  notation: 'clicks',
};

const RECORDS = [
  record({
    ...range,
    sight: { name: 'Sure-Loc' },
    marks: rounded(marks, { 20: 0.3, 50: -0.3 }),
    pins,
  }),
  record({
    id: 'slip',
    name: 'Indoor arrows',
    marks: rounded(marks, { 30: 4.5 }),
    anchorDistance: 20,
    anchorValue: 15,
  }),
  record({ id: 'new', name: 'My bow', updatedAt: '2027-01-02T12:00:00.000Z' }),
  record({
    id: 'clicks',
    name: 'The compound that I take to the mountains for the national field championships',
    sight: axcel,
    marks: [{ distance: 20, scaleValue: 12.25 }],
    air,
    round: 'ifaa-field',
  }),
  record({
    id: 'slow',
    name: 'Longbow',
    arrow: { velocityFps: 120, dragFactor: 0.002, distanceUnit: 'm' },
    rangeEnd: 100,
    anchorDistance: 20,
    anchorValue: 5,
  }),
];

const PREMIUM = storedTexts(RECORDS, ALL_FEATURES);
const FREE = storedTexts(RECORDS.slice(0, 2));
const taps =
  (...names) =>
  async (app) => {
    for (const name of names) await app.tap(name);
  };
const at = (part, id = 'bow') => `/configuration/${id}/${part}`;
const state = (name, path, act = taps(), stored = PREMIUM) => ({ name, path, act, stored });

export const STATES = [
  state('empty', '/', taps(), {}),
  state('home', '/'),
  state('damaged', '/', taps(), {
    ...FREE,
    'configuration.x': '{"vers',
    'configuration.y': '{"version":9}',
  }),
  state('menu', '/', taps('More for Field bow')),
  state('delete', '/', taps('More for Field bow', 'Delete')),
  state('undo', '/', taps('More for Field bow', 'Delete', 'Delete')),
  state('detail-new', at('', 'new')),
  state('detail', at(''), taps(), FREE),
  state('rename', at('', 'clicks'), taps('Rename')),
  state('sight', at('sight')),
  state('sight-error', at('sight'), async (app) => {
    await app.type('Eye to sight', 300);
    await app.tap('Save');
  }),
  state('sight-picked', at('sight', 'clicks')),
  state('catalogue', at('sight'), taps('Find my sight')),
  state('check-scale', at('sight'), async (app) => {
    await app.tap('Check your scale');
    for (const [name, value] of [
      ['From number', 0],
      ['To number', 100],
      ['Ruler reads', 55],
    ])
      await app.type(name, value);
  }),
  state('arrow', at('arrow')),
  state('drag', at('arrow'), taps('Work it out')),
  state('marks-refused', at('marks', 'clicks'), taps('Fit Velocity')),
  state('marks', at('marks')),
  state('mark-edit', at('marks'), taps(/^20 yd/)),
  state('fit', at('fit')),
  state('fit-suspect', at('fit', 'slip')),
  state('fit-anchor', at('fit', 'slip'), taps('Accept')),
  state('list', at('fit'), taps('Accept', 'Dismiss')),
  state('list-relative', at('list', 'new')),
  state('list-clicks', at('list', 'clicks')),
  state('list-out-of-range', at('list', 'slow')),
  state('anchor', at('list', 'clicks'), taps(/^20 ft/)),
  state('rounds', at('list'), taps(/^Distances:/)),
  state('own-distances', at('list'), taps(/^Distances:/, /^My own/)),
  state('shoot', at('fit'), async (app) => {
    await taps('Accept', 'Dismiss', 'Shoot')(app);
    await app.type('Distance', 47.5);
    await app.type('Slope', -22);
  }),
  state('shoot-clicks', at('shoot', 'clicks')),
  state('cuts', at('cuts', 'slip')),
  state('cuts-marks', at('cuts', 'clicks'), (app) => app.choose('Marks')),
  state('pins', at('pins'), (app) => app.type('Dialled to', 65)),
  state('reach', at('reach', 'clicks'), (app) => app.type('Scope’s outside diameter', 35)),
  state('air', at('air', 'clicks')),
  state('chart', at('chart'), (_, page) =>
    page
      .locator('canvas')
      .waitFor()
      .then(() => page.waitForTimeout(500)),
  ),
  state('tape', at('tape', 'clicks')),
  state('tape-ratio', at('tape'), taps(/^Tape-to-pin/)),
  state('tape-printer', at('tape'), taps(/^Printer correction/)),
  state('card', at('card', 'clicks')),
  state('import-marks', at('import-marks'), (app) =>
    app.type('Or paste your marks', 'May\n18m: 4,2\n30: 5.1\n40: 3.5 / 4'),
  ),
  state('premium', at('chart'), (app) => app.button(/^Buy.*Trajectory/).waitFor(), FREE),
  state('settings', '/settings'),
  state('backup', '/backup'),
  state(
    'import',
    '/backup',
    async (app) => {
      const configurations = [{ ...RECORDS[0], rangeEnd: 80 }, RECORDS[2]];
      await app.pickFile(
        'backup.json',
        JSON.stringify({ format: 'sight-marks-backup', version: 1, configurations, settings: {} }),
      );
      await app.text('Nothing has changed yet').waitFor();
    },
    FREE,
  ),
  state('not-found', at('', 'gone')),
];
