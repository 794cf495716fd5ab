import { normalised, posteriorsByNoise, type Posterior, type Regression } from './posterior';
import { bilinear, type Parameters } from './sensitivity';

/** Prior odds that any one mark is a slip, and a slip's typical size. Its tails are Cauchy's. */
const SLIP_ODDS = 0.06;
const SLIP_SCALE_M = 0.002;
/** A mark is named when it is more likely to be the slip than everything else together. */
const NAMING_PROBABILITY = 0.5;

/** ln of how much likelier a mark is as a slip than as an honest mark, given all the others. */
function logSlipRatio(posterior: Posterior, gradient: Parameters, residualM: number): number {
  const noiseVariance = posterior.noiseM ** 2;
  // The leave-one-out identities of linear regression: no refit is needed.
  const leverage = bilinear(gradient, posterior.covariance, gradient) / noiseVariance;
  const freedom = Math.max(1 - leverage, 1e-9);
  const surpriseSquared = (residualM / freedom) ** 2;
  const variance = noiseVariance / freedom;
  const slipVariance = variance + SLIP_SCALE_M ** 2;

  const asSlip = -Math.log(
    Math.PI * Math.sqrt(slipVariance) * (1 + surpriseSquared / slipVariance),
  );
  const asHonest = -(Math.log(2 * Math.PI * variance) + surpriseSquared / variance) / 2;
  return asSlip - asHonest;
}

/** The index of the one mark that disagrees with the rest, if the evidence singles one out. */
export function findSuspect(regression: Regression): number | null {
  const { gradients } = regression;
  // For each noise level: "every mark is honest", then "mark i slipped" for each i.
  const hypotheses = gradients.length + 1;
  const weights = normalised(
    posteriorsByNoise(regression).flatMap((posterior) => [
      posterior.logWeight,
      ...gradients.map(
        (gradient, i) =>
          posterior.logWeight +
          Math.log(SLIP_ODDS) +
          logSlipRatio(posterior, gradient, posterior.residualsM[i]!),
      ),
    ]),
  );
  const probabilities = new Array<number>(hypotheses).fill(0);
  weights.forEach((weight, index) => (probabilities[index % hypotheses]! += weight));
  const suspect = probabilities.slice(1).findIndex((chance) => chance > NAMING_PROBABILITY);
  return suspect < 0 ? null : suspect;
}
