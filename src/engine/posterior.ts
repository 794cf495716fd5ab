/**
 * What a set of marks says about the bow and about the archer's own precision: Bayesian linear
 * regression around a fitted curve (Gelman and others, Bayesian Data Analysis, ch. 14), with the
 * marks' noise summed over a grid.
 */
import { CholeskyDecomposition, Matrix } from 'ml-matrix';

import type { CurveFit, Observation } from './fit-speed';
import { createSensitivityCurve, dot, type Parameters, type Prior } from './sensitivity';

/** Real marks scatter by 0.1 to 2 mm of travel. The grid goes on, so that wild ones are measured too. */
const FINEST_NOISE_M = 0.0001;
const COARSEST_REAL_NOISE_M = 0.002;
const NOISE_GRID_M = Array.from({ length: 17 }, (_, i) => FINEST_NOISE_M * Math.SQRT2 ** i);

/** Leans a little towards careful archers within the real range, and falls off fast beyond. */
function logNoisePrior(noiseM: number): number {
  const logRatio = Math.log(noiseM / COARSEST_REAL_NOISE_M);
  return logRatio * (logRatio < 0 ? -0.25 : -3);
}

export interface Regression {
  gradients: Parameters[];
  residualsM: number[];
  /** Where the prior is centred, seen from the fitted curve. */
  priorMean: Parameters;
}

export interface Posterior {
  noiseM: number;
  /** The change from the fitted curve that the marks and the prior favour. */
  mean: Parameters;
  covariance: number[][];
  /** Shot minus the curve after that change. */
  residualsM: number[];
  /** ln p(marks, noise), up to a constant. */
  logWeight: number;
}

export function linearise(fit: CurveFit, observations: Observation[], prior: Prior) {
  const sensitivityAt = createSensitivityCurve(fit.bow, prior);
  const gradients = observations.flatMap(({ distanceM }) => {
    const sensitivity = sensitivityAt(distanceM);
    return sensitivity ? [sensitivity.gradient] : [];
  });
  if (gradients.length < observations.length) return null;
  const priorMean: Parameters = [
    0,
    0,
    (prior.dragPerM - fit.bow.dragPerM) / prior.dragSpreadPerM,
    (prior.peepAboveNockM - fit.bow.peepAboveNockM) / prior.peepSpreadM,
  ];
  return { gradients, residualsM: fit.residualsM, priorMean } satisfies Regression;
}

function createPosteriorAt({ gradients, residualsM, priorMean }: Regression) {
  const design = new Matrix(gradients);
  const transposed = design.transpose();
  const normal = transposed.mmul(design).to2DArray();
  const projected = transposed.mmul(Matrix.columnVector(residualsM)).to1DArray();
  const identity = Matrix.eye(4);
  // Shift and drop are free, but for a trace that keeps marks which cannot tell them apart solvable.
  const priorPrecision = [1e-6, 1e-6, 1, 1];

  return (noiseM: number): Posterior => {
    const weight = noiseM ** -2;
    const precision = normal.map((row, i) =>
      row.map((cell, j) => cell * weight + (i === j ? priorPrecision[i]! : 0)),
    );
    const cholesky = new CholeskyDecomposition(precision);
    const covariance = cholesky.solve(identity).to2DArray();
    const pull = projected.map((value, i) => value * weight + priorMean[i]!);
    const mean = covariance.map((row) => dot(row, pull)) as Parameters;
    const remainingM = residualsM.map((residual, i) => residual - dot(gradients[i]!, mean));

    let misfit = (mean[2] - priorMean[2]) ** 2 + (mean[3] - priorMean[3]) ** 2;
    for (const residual of remainingM) misfit += residual * residual * weight;
    let logWeight = logNoisePrior(noiseM) - residualsM.length * Math.log(noiseM) - misfit / 2;
    for (const pivot of cholesky.lowerTriangularMatrix.diag()) logWeight -= Math.log(pivot);

    return { noiseM, mean, covariance, residualsM: remainingM, logWeight };
  };
}

/** Weights from their logarithms, adding up to 1. */
export function normalised(logWeights: number[]): number[] {
  const peak = Math.max(...logWeights);
  const weights = logWeights.map((logWeight) => Math.exp(logWeight - peak));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / total);
}

export function posteriorsByNoise(regression: Regression): Posterior[] {
  return NOISE_GRID_M.map(createPosteriorAt(regression));
}

/**
 * The posterior at the mean noise. Its Gaussian 90% interval is within 4% of the whole mixture's
 * (as for Student's t from two degrees of freedom up), and needs one covariance instead of many.
 */
export function typicalPosterior(regression: Regression): Posterior {
  const posteriorAt = createPosteriorAt(regression);
  const weights = normalised(NOISE_GRID_M.map((noiseM) => posteriorAt(noiseM).logWeight));
  return posteriorAt(weights.reduce((mean, weight, i) => mean + weight * NOISE_GRID_M[i]!, 0));
}
