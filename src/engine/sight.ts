import { createAimer } from './aim';
import { flyTo, launch, speedMps, type Projectile } from './flight';

const { atan, tan } = Math;

export interface Bow extends Projectile {
  eyeToSightM: number;
  peepAboveNockM: number;
}

/** The pin's distance below the zero line: L·tan(θ − α), where α = atan(−peep / D). */
export function sightOffsetM(bow: Bow, launchAngleRad: number, distanceM: number): number {
  return bow.eyeToSightM * tan(launchAngleRad + atan(bow.peepAboveNockM / distanceM));
}

/** The sight offset for any distance on one slope; null where the arrow cannot reach. */
export type SightCurve = (distanceM: number) => number | null;

export function createSightCurve(bow: Bow, slopeRad = 0, sweep = false): SightCurve {
  const aim = createAimer(bow, slopeRad, sweep);
  return (distanceM) => {
    const angleRad = aim(distanceM);
    return angleRad === null ? null : sightOffsetM(bow, angleRad, distanceM);
  };
}

/** How high the arrow lands when the pin, set at `offsetM`, is held on a target at `distanceM`. */
export function impactHeightM(bow: Bow, offsetM: number, distanceM: number, slopeRad = 0): number {
  const angleRad = atan(offsetM / bow.eyeToSightM) - atan(bow.peepAboveNockM / distanceM);
  return flyTo(launch(bow, angleRad, slopeRad), distanceM);
}

export interface PathPoint {
  distanceM: number;
  heightM: number;
  lineOfSightM: number;
  speedMps: number;
  timeS: number;
}

/** A level shot at evenly spaced points from the nock to the target; null when out of range. */
export function shotPath(bow: Bow, targetM: number, intervals: number): PathPoint[] | null {
  const angleRad = createAimer(bow, 0)(targetM);
  if (angleRad === null) return null;
  const flight = launch(bow, angleRad, 0);
  return Array.from({ length: intervals + 1 }, (_, index) => {
    const distanceM = (targetM * index) / intervals;
    return {
      distanceM,
      heightM: flyTo(flight, distanceM),
      lineOfSightM: bow.peepAboveNockM * (1 - index / intervals),
      speedMps: speedMps(flight),
      timeS: flight.timeS,
    };
  });
}
