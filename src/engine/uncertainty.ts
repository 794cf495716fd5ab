import { fitShift, type Observation } from './fit-speed';
import { linearise, typicalPosterior } from './posterior';
import { bilinear, createSensitivityCurve, dot, type Parameters, type Prior } from './sensitivity';
import type { Bow } from './sight';

/** Standard deviations either side that hold 90% of a normal distribution. */
const Z_90 = 1.645;

export interface Uncertainty {
  /** The standard deviation of one of this archer's marks, in pin travel. */
  noiseM: number;
  /**
   * The 90% half-width in pin travel; null when out of range. With an anchor the list hangs from
   * that one reading, so its noise counts and only the curve's shape is in doubt.
   */
  halfWidthM(distanceM: number, anchorM?: number): number | null;
  /** The candidate at which one more mark would most cut the squared miss over the targets. */
  bestNextIndex(candidatesM: number[], targetsM: number[]): number | null;
}

/** How far to trust a fitted bow. Drag and peep height count as unsure even where they were not refined. */
export function assess(bow: Bow, observations: Observation[], prior: Prior): Uncertainty | null {
  const fit = fitShift(bow, observations);
  const regression = fit && linearise(fit, observations, prior);
  if (!regression) return null;
  const { noiseM, mean, covariance } = typicalPosterior(regression);

  const sensitivityAt = createSensitivityCurve(bow, prior);
  const gradients = new Map<number, Parameters | undefined>();
  function gradientAt(distanceM: number) {
    if (!gradients.has(distanceM)) gradients.set(distanceM, sensitivityAt(distanceM)?.gradient);
    return gradients.get(distanceM);
  }

  // The mean adds what a fit of speed alone leaves unexplained.
  const meanSquare = (gradient: Parameters) =>
    Math.max(0, bilinear(gradient, covariance, gradient)) + dot(gradient, mean) ** 2;

  function halfWidthM(distanceM: number, anchorM?: number) {
    const gradient = gradientAt(distanceM);
    if (!gradient) return null;
    if (anchorM === undefined) return Z_90 * Math.sqrt(meanSquare(gradient));
    const atAnchor = gradientAt(anchorM);
    if (!atAnchor) return null;
    const fromAnchor = gradient.map((value, i) => value - atAnchor[i]!) as Parameters;
    return Z_90 * Math.sqrt(meanSquare(fromAnchor) + noiseM ** 2);
  }

  function bestNextIndex(candidatesM: number[], targetsM: number[]) {
    // A miss at the target is the error in travel times the distance.
    const levers = targetsM.flatMap((distanceM) => {
      const gradient = gradientAt(distanceM);
      return gradient ? [covariance.map((row) => dot(row, gradient) * distanceM)] : [];
    });
    const spread = covariance.map((row, i) =>
      row.map((_, j) => levers.reduce((sum, lever) => sum + lever[i]! * lever[j]!, 0)),
    );
    const gains = candidatesM.map((distanceM) => {
      const gradient = gradientAt(distanceM);
      if (!gradient) return 0;
      const variance = bilinear(gradient, covariance, gradient) + noiseM ** 2;
      return bilinear(gradient, spread, gradient) / variance;
    });
    const best = Math.max(...gains);
    return best > 0 ? gains.indexOf(best) : null;
  }

  return { noiseM, halfWidthM, bestNextIndex };
}
