import { flyTo, flyToLanding, GRAVITY_MPS2, launch, type Projectile } from './flight';
import { goldenSectionMinimum } from './golden-section';

const { abs, asin, cos, exp, min, PI, sin } = Math;

const MAX_ANGLE_RAD = PI / 4;
/** Uphill, the launch stays this far short of the vertical. */
const VERTICAL_MARGIN_RAD = 0.02;
const MISS_TOLERANCE_M = 2e-6;
const SECANT_MISS_M = 3e-6;
/** While the arrow arrives no steeper than this, the miss is close to a straight line in the angle. */
const GENTLE_GRADIENT = -0.8;
/** Range is flat at its peak, so this finds it to a few micrometres. */
const LONGEST_SHOT_TOLERANCE_RAD = 1e-4;
const SECANT_ONLY_SHOTS = 8;
const MAX_SHOTS = 120;

/** The lowest launch angle that hits the centre at a distance, or null when none reaches it. */
export type Aimer = (distanceM: number) => number | null;

/** How much drag multiplies the drop of a flat shot (McCoy's flat-fire solution for constant C_D). */
function flatFireDropFactor(dragPerM: number, distanceM: number): number {
  const z = 2 * dragPerM * distanceM;
  return z < 1e-3 ? 1 + z / 3 : (2 * (exp(z) - 1 - z)) / (z * z);
}

/**
 * With `sweep`, each first guess is corrected by how far out the last one was. That saves shots over
 * a run of nearby distances, but an answer's last digits then depend on those before it.
 */
export function createAimer(projectile: Projectile, slopeRad: number, sweep = false): Aimer {
  const maxAngleRad = min(MAX_ANGLE_RAD, PI / 2 - slopeRad - VERTICAL_MARGIN_RAD);
  const sinSlope = sin(slopeRad);
  const dropPerM = (GRAVITY_MPS2 * cos(slopeRad) ** 2) / projectile.speedMps ** 2;
  let longestShot: { angleRad: number; distanceM: number } | undefined;

  function findLongestShot() {
    const landingM = (angleRad: number) => flyToLanding(launch(projectile, angleRad, slopeRad));
    const peakRad = goldenSectionMinimum(
      (angle) => -landingM(angle),
      0,
      maxAngleRad,
      LONGEST_SHOT_TOLERANCE_RAD,
    );
    // Downhill, range can still be growing at the steepest angle allowed.
    const angleRad = maxAngleRad - peakRad < LONGEST_SHOT_TOLERANCE_RAD ? maxAngleRad : peakRad;
    return { angleRad, distanceM: landingM(angleRad) };
  }

  function solve(distanceM: number, guessRad: number): number | null {
    if (longestShot && distanceM > longestShot.distanceM) return null;

    let angleRad = guessRad;
    let missPerRad =
      (distanceM * cos(2 * angleRad + slopeRad)) / (cos(angleRad) * cos(angleRad + slopeRad));

    // A shot along the line always lands low. `high` counts only once a shot there clears the target.
    let low = 0;
    let high = maxAngleRad;
    let bracketed = false;
    let lastAngleRad = 0;
    let lastMissM = 0;

    for (let shot = 0; shot < MAX_SHOTS; shot++) {
      const trustSecant = missPerRad > 0 && (shot < SECANT_ONLY_SHOTS || shot % 2 === 1);
      if (!(trustSecant && angleRad > low && angleRad < high)) {
        if (!bracketed) {
          longestShot ??= findLongestShot();
          if (distanceM > longestShot.distanceM) return null;
          high = longestShot.angleRad;
          bracketed = true;
        }
        angleRad = (low + high) / 2;
      }

      const flight = launch(projectile, angleRad, slopeRad);
      const missM = flyTo(flight, distanceM);
      if (shot > 0) missPerRad = (missM - lastMissM) / (angleRad - lastAngleRad);
      const correctionRad = missM / missPerRad;
      const gentle = flight.gradient > GENTLE_GRADIENT && missPerRad > distanceM / 2;
      if (abs(missM) < MISS_TOLERANCE_M && (bracketed || missPerRad > 0)) {
        // Where the miss curves sharply, a last correction that is not flown can overshoot.
        return gentle ? angleRad - correctionRad : angleRad;
      }

      // The secant's own miss is about distance × its last two steps, so a small one needs no proof.
      const secantMissM = distanceM * abs(correctionRad * (angleRad - lastAngleRad));
      if (shot > 0 && gentle && secantMissM < SECANT_MISS_M) return angleRad - correctionRad;

      if (missM > 0) {
        high = angleRad;
        bracketed = true;
      } else if (bracketed) {
        low = angleRad;
      }
      lastAngleRad = angleRad;
      lastMissM = missM;
      angleRad -= correctionRad;
    }
    // Steeply uphill, an arrow can stall above the target at every angle that gets that far.
    return null;
  }

  let lastRatio = 1;
  return (distanceM) => {
    // The closed form for a vacuum, with the drop scaled for drag. NaN when that falls short.
    const drop = dropPerM * distanceM * flatFireDropFactor(projectile.dragPerM, distanceM);
    const estimateRad = (asin(sinSlope + drop) - slopeRad) / 2;
    const angleRad = solve(distanceM, estimateRad * lastRatio);
    if (sweep) lastRatio = angleRad !== null && estimateRad > 0 ? angleRad / estimateRad : 1;
    return angleRad;
  };
}
