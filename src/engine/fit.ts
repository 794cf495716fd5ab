import {
  fitShift,
  fitSpeed,
  type Bounds,
  type CurveFit,
  type Observation,
  type SpeedFit,
} from './fit-speed';
import { linearise, typicalPosterior } from './posterior';
import { adjusted, type Prior } from './sensitivity';
import { createSightCurve, type Bow } from './sight';
import { findSuspect } from './suspect';

/** With fewer marks only speed is fitted, and no mark can be told from the others. */
export const MARKS_TO_REFINE = 4;
const REFINING_PASSES = 3;
/** Well past the 2 mm of the coarsest real marks: these describe no one bow. */
const WILD_NOISE_M = 0.005;

export interface FitProblem {
  /** As entered. Its speed is not used. */
  bow: Bow;
  observations: Observation[];
  prior: Prior;
  bounds: { speedMps: Bounds; dragPerM: Bounds; peepAboveNockM: Bounds };
}

export interface Suspect {
  index: number;
  /** What the other marks say it should be. */
  predictedTravelM: number;
}

export type FitRefusal = Extract<SpeedFit, { ok: false }>['reason'] | 'scattered';

export type MarksFit =
  | ({ ok: true; suspect: Suspect | null } & CurveFit)
  | { ok: false; reason: FitRefusal; suspect: Suspect | null };

const clamp = (value: number, { min, max }: Bounds) => Math.min(max, Math.max(min, value));

/** Gauss-Newton on all four parameters, then speed once more in case a bound held another back. */
function fitCurve({ bow, observations, prior, bounds }: FitProblem): SpeedFit {
  const first = fitSpeed(bow, observations, bounds.speedMps);
  if (!first.ok || observations.length < MARKS_TO_REFINE) return first;

  let fit: CurveFit = first;
  for (let pass = 0; pass < REFINING_PASSES; pass++) {
    const regression = linearise(fit, observations, prior);
    if (!regression) break;
    const next = adjusted(fit.bow, prior, typicalPosterior(regression).mean);
    if (Number.isNaN(next.speedMps)) break;
    next.dragPerM = clamp(next.dragPerM, bounds.dragPerM);
    next.peepAboveNockM = clamp(next.peepAboveNockM, bounds.peepAboveNockM);
    fit = fitShift(next, observations) ?? fit;
  }
  return fitSpeed(fit.bow, observations, bounds.speedMps);
}

function isWild({ residualsM }: CurveFit): boolean {
  const squares = residualsM.reduce((sum, residual) => sum + residual * residual, 0);
  return Math.sqrt(squares / (residualsM.length - 2)) > WILD_NOISE_M;
}

/** A suspect counts only if the other marks make a sound fit without it. */
function confirmedSuspect(problem: FitProblem, around: CurveFit | null): Suspect | null {
  const regression = around && linearise(around, problem.observations, problem.prior);
  const index = regression && findSuspect(regression);
  if (index === null) return null;

  const observations = problem.observations.filter((_, other) => other !== index);
  const others = fitCurve({ ...problem, observations });
  if (!others.ok || isWild(others)) return null;
  const offsetM = createSightCurve(others.bow)(problem.observations[index]!.distanceM);
  return offsetM === null ? null : { index, predictedTravelM: offsetM + others.shiftM };
}

export function fitMarks(problem: FitProblem): MarksFit {
  const fit = fitCurve(problem);
  const { bow, observations, bounds } = problem;
  if (observations.length < MARKS_TO_REFINE) return { ...fit, suspect: null };

  // One gross slip can wreck the fit; an ordinary bow is then close enough to find it from.
  const speedMps = (bounds.speedMps.min + bounds.speedMps.max) / 2;
  const sound = fit.ok && !isWild(fit);
  const around = sound ? fit : fitShift({ ...bow, speedMps }, observations);
  const suspect = confirmedSuspect(problem, around);
  if (fit.ok && !sound && !suspect) return { ok: false, reason: 'scattered', suspect };
  return { ...fit, suspect };
}
