import { createAimer } from './aim';
import { sightOffsetM, type Bow } from './sight';

/** What the archer entered, and one standard deviation of how wrong it tends to be. */
export interface Prior {
  dragPerM: number;
  dragSpreadPerM: number;
  peepAboveNockM: number;
  peepSpreadM: number;
}

/**
 * The four things that marks can reveal. Drop is the fractional change in 1/speed², in which marks
 * are very nearly linear. Drag and peep are counted in their prior's standard deviations.
 */
export type Parameters = [shiftM: number, drop: number, drag: number, peep: number];

export interface Sensitivity {
  offsetM: number;
  /** Metres of pin travel for one unit of each parameter. */
  gradient: Parameters;
}

/** Small, and in the direction that flattens the shot, so that a reachable distance stays so. */
const PROBE = -0.005;

export function adjusted(bow: Bow, prior: Prior, [, drop, drag, peep]: Parameters): Bow {
  return {
    eyeToSightM: bow.eyeToSightM,
    speedMps: bow.speedMps / Math.sqrt(1 + drop),
    dragPerM: bow.dragPerM + drag * prior.dragSpreadPerM,
    peepAboveNockM: bow.peepAboveNockM + peep * prior.peepSpreadM,
  };
}

export type SensitivityCurve = (distanceM: number) => Sensitivity | null;

export function createSensitivityCurve(bow: Bow, prior: Prior): SensitivityCurve {
  const aim = createAimer(bow, 0);
  const aimFaster = createAimer(adjusted(bow, prior, [0, PROBE, 0, 0]), 0);
  const aimSleeker = createAimer(adjusted(bow, prior, [0, 0, PROBE, 0]), 0);
  const lowerPeep = adjusted(bow, prior, [0, 0, 0, PROBE]);

  return (distanceM) => {
    const angleRad = aim(distanceM);
    const fasterRad = aimFaster(distanceM);
    const sleekerRad = aimSleeker(distanceM);
    if (angleRad === null || fasterRad === null || sleekerRad === null) return null;
    const offsetM = sightOffsetM(bow, angleRad, distanceM);
    return {
      offsetM,
      gradient: [
        1,
        (sightOffsetM(bow, fasterRad, distanceM) - offsetM) / PROBE,
        (sightOffsetM(bow, sleekerRad, distanceM) - offsetM) / PROBE,
        (sightOffsetM(lowerPeep, angleRad, distanceM) - offsetM) / PROBE,
      ],
    };
  };
}

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  return a[0]! * b[0]! + a[1]! * b[1]! + a[2]! * b[2]! + a[3]! * b[3]!;
}

/** aᵀ·M·b */
export function bilinear(a: Parameters, matrix: number[][], b: Parameters): number {
  return (
    a[0] * dot(matrix[0]!, b) +
    a[1] * dot(matrix[1]!, b) +
    a[2] * dot(matrix[2]!, b) +
    a[3] * dot(matrix[3]!, b)
  );
}
