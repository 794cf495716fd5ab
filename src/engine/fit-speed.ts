import { goldenSectionMinimum } from './golden-section';
import { createSightCurve, type Bow } from './sight';

const SPEED_TOLERANCE_MPS = 0.001;
/** A best speed this close to a bound is the bound: the true minimum lies outside. */
const EDGE_MPS = 0.01;

export interface Bounds {
  min: number;
  max: number;
}

/** A shot-in mark as pin travel, growing with distance, from whatever zero the scale has. */
export interface Observation {
  distanceM: number;
  travelM: number;
}

export interface CurveFit {
  bow: Bow;
  /** travel = sight offset + shift */
  shiftM: number;
  /** Shot minus fitted, for each observation. */
  residualsM: number[];
}

export type SpeedFit =
  ({ ok: true } & CurveFit) | { ok: false; reason: 'at-edge' | 'wrong-way' | 'unreachable' };

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The least-squares shift for a given bow is the mean difference. Null when a mark is out of reach. */
export function fitShift(bow: Bow, observations: Observation[]): CurveFit | null {
  const curve = createSightCurve(bow);
  const differencesM: number[] = [];
  for (const { distanceM, travelM } of observations) {
    const offsetM = curve(distanceM);
    if (offsetM === null) return null;
    differencesM.push(travelM - offsetM);
  }
  const shiftM = sum(differencesM) / differencesM.length;
  return { bow, shiftM, residualsM: differencesM.map((difference) => difference - shiftM) };
}

/** Whether the marks fall where the fitted curve rises. */
function runsAgainst({ residualsM }: CurveFit, observations: Observation[]): boolean {
  const meanM = sum(observations.map(({ travelM }) => travelM)) / observations.length;
  const products = observations.map(
    ({ travelM }, index) => (travelM - meanM) * (travelM - meanM - residualsM[index]!),
  );
  return sum(products) < 0;
}

/** Golden-section search over launch speed for the least sum of squared residuals. */
export function fitSpeed(bow: Bow, observations: Observation[], boundsMps: Bounds): SpeedFit {
  const fitAt = (speedMps: number) => fitShift({ ...bow, speedMps }, observations);
  const squaredError = (speedMps: number) => {
    const fit = fitAt(speedMps);
    return fit ? sum(fit.residualsM.map((residual) => residual * residual)) : Infinity;
  };
  const speedMps = goldenSectionMinimum(
    squaredError,
    boundsMps.min,
    boundsMps.max,
    SPEED_TOLERANCE_MPS,
  );
  const fit = fitAt(speedMps);
  if (!fit) return { ok: false, reason: 'unreachable' };

  const atEdge =
    speedMps - boundsMps.min < EDGE_MPS ||
    boundsMps.max - speedMps < EDGE_MPS ||
    !fitAt(speedMps - EDGE_MPS);
  if (!atEdge) return { ok: true, ...fit };

  // Judged at an ordinary speed: at the edge, the turn-round can be far from where it really is.
  const ordinary = fitAt((boundsMps.min + boundsMps.max) / 2) ?? fit;
  return { ok: false, reason: runsAgainst(ordinary, observations) ? 'wrong-way' : 'at-edge' };
}
