/**
 * Point-mass flight, a = −g·ŷ − k·|v|·v, integrated by RK4 in distance instead of time.
 *
 * x runs from the nock to the target and y is square to it, so a slope only rotates gravity.
 * With gradient p = dy/dx and pace r = dt/dx:
 *
 *   p′ = (g_y − p·g_x)·r²      r′ = (k·√(1 + p²) − g_x·r²)·r
 *
 * Both change slowly along an arrow's path, so a few steps cover it and the last ends on the target.
 */

// Hermes looks a global up on every use.
const { abs, cos, min, sin, sqrt, tan } = Math;

export const GRAVITY_MPS2 = 9.81;

/** The most that pace and gradient may change in one step, as a fraction. */
const CHANGE_PER_STEP = 0.04;

/** An arrow falling this steeply (89°) has stopped gaining distance. */
const STALL_GRADIENT = -60;

export interface Projectile {
  speedMps: number;
  /** k: the drag factor in kg/m over the mass in kg. */
  dragPerM: number;
}

export interface Flight {
  readonly dragPerM: number;
  readonly gravityAlongMps2: number;
  readonly gravityAcrossMps2: number;
  distanceM: number;
  heightM: number;
  gradient: number;
  paceSPerM: number;
  timeS: number;
}

export function launch(projectile: Projectile, angleRad: number, slopeRad: number): Flight {
  return {
    dragPerM: projectile.dragPerM,
    gravityAlongMps2: -GRAVITY_MPS2 * sin(slopeRad),
    gravityAcrossMps2: -GRAVITY_MPS2 * cos(slopeRad),
    distanceM: 0,
    heightM: 0,
    gradient: tan(angleRad),
    paceSPerM: 1 / (projectile.speedMps * cos(angleRad)),
    timeS: 0,
  };
}

/** One RK4 step towards `towardsM`, as long as accuracy allows. */
function step(flight: Flight, towardsM: number): void {
  const k = flight.dragPerM;
  const gx = flight.gravityAlongMps2;
  const gy = flight.gravityAcrossMps2;
  const p1 = flight.gradient;
  const r1 = flight.paceSPerM;

  const stretch = sqrt(1 + p1 * p1);
  const dp1 = (gy - p1 * gx) * r1 * r1;
  const dr1 = (k * stretch - gx * r1 * r1) * r1;

  const longestM = CHANGE_PER_STEP / (k * stretch + abs(gx) * r1 * r1 - dp1 / stretch);
  const remainingM = towardsM - flight.distanceM;
  const h = min(longestM, remainingM);
  const half = h / 2;

  const p2 = p1 + half * dp1;
  const r2 = r1 + half * dr1;
  const dp2 = (gy - p2 * gx) * r2 * r2;
  const dr2 = (k * sqrt(1 + p2 * p2) - gx * r2 * r2) * r2;

  const p3 = p1 + half * dp2;
  const r3 = r1 + half * dr2;
  const dp3 = (gy - p3 * gx) * r3 * r3;
  const dr3 = (k * sqrt(1 + p3 * p3) - gx * r3 * r3) * r3;

  const p4 = p1 + h * dp3;
  const r4 = r1 + h * dr3;
  const dp4 = (gy - p4 * gx) * r4 * r4;
  const dr4 = (k * sqrt(1 + p4 * p4) - gx * r4 * r4) * r4;

  const sixth = h / 6;
  flight.distanceM = h === remainingM ? towardsM : flight.distanceM + h;
  flight.heightM += sixth * (p1 + 2 * (p2 + p3) + p4);
  flight.timeS += sixth * (r1 + 2 * (r2 + r3) + r4);
  flight.gradient = p1 + sixth * (dp1 + 2 * (dp2 + dp3) + dp4);
  flight.paceSPerM = r1 + sixth * (dr1 + 2 * (dr2 + dr3) + dr4);
}

/** Advances the flight to a distance and gives its height there: −∞ if it never arrives. */
export function flyTo(flight: Flight, distanceM: number): number {
  while (flight.distanceM < distanceM) {
    if (flight.gradient < STALL_GRADIENT) return -Infinity;
    step(flight, distanceM);
  }
  return flight.heightM;
}

/** Advances the flight to where it comes back down to the nock-to-target line. */
export function flyToLanding(flight: Flight): number {
  while (flight.heightM >= 0) {
    if (flight.gradient < STALL_GRADIENT) return flight.distanceM;
    step(flight, Infinity);
  }
  // Newton's method walks back from the overshoot.
  for (let i = 0; i < 4; i++) step(flight, flight.distanceM - flight.heightM / flight.gradient);
  return flight.distanceM;
}

export function speedMps(flight: Flight): number {
  return sqrt(1 + flight.gradient ** 2) / flight.paceSPerM;
}
