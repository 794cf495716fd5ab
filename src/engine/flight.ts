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
const { cos, max, sin, sqrt, tan } = Math;

export const GRAVITY_MPS2 = 9.81;

/** The most that pace and gradient may change in one step, as a fraction. */
const CHANGE_PER_STEP = 0.06;
/** Gravity along the line bends the pace more sharply than drag does, and uphill it ends in a stall. */
const UPHILL_WEIGHT = 2.6;
const DOWNHILL_WEIGHT = 1.6;
/** Heavy drag brings the stall nearer: the uphill weight is at least this many metres times k. */
const UPHILL_DRAG_M = 370;

/** An arrow falling this steeply (89°) has stopped gaining distance. */
const STALL_GRADIENT = -60;
const NO_FLOOR = -Infinity;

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

/** RK4 steps, each as long as accuracy allows, until the arrow arrives, stalls or falls below the floor. */
function advance(flight: Flight, towardsM: number, floorM: number): void {
  const { dragPerM: k, gravityAlongMps2: gx, gravityAcrossMps2: gy } = flight;
  let { distanceM: x, heightM: y, gradient: p, paceSPerM: r, timeS: t } = flight;
  const alongMps2 = gx < 0 ? -gx * max(UPHILL_WEIGHT, UPHILL_DRAG_M * k) : gx * DOWNHILL_WEIGHT;

  while (x !== towardsM && y >= floorM && p >= STALL_GRADIENT) {
    const stretch = sqrt(1 + p * p);
    const dp1 = (gy - p * gx) * r * r;
    const dr1 = (k * stretch - gx * r * r) * r;

    const longestM = CHANGE_PER_STEP / (k * stretch + alongMps2 * r * r - dp1 / stretch);
    const arrives = towardsM - x <= longestM;
    const h = arrives ? towardsM - x : longestM;
    const half = h / 2;

    const p2 = p + half * dp1;
    const r2 = r + half * dr1;
    const dp2 = (gy - p2 * gx) * r2 * r2;
    const dr2 = (k * sqrt(1 + p2 * p2) - gx * r2 * r2) * r2;

    const p3 = p + half * dp2;
    const r3 = r + half * dr2;
    const dp3 = (gy - p3 * gx) * r3 * r3;
    const dr3 = (k * sqrt(1 + p3 * p3) - gx * r3 * r3) * r3;

    const p4 = p + h * dp3;
    const r4 = r + h * dr3;
    const dp4 = (gy - p4 * gx) * r4 * r4;
    const dr4 = (k * sqrt(1 + p4 * p4) - gx * r4 * r4) * r4;

    const sixth = h / 6;
    x = arrives ? towardsM : x + h;
    y += sixth * (p + 2 * (p2 + p3) + p4);
    t += sixth * (r + 2 * (r2 + r3) + r4);
    p += sixth * (dp1 + 2 * (dp2 + dp3) + dp4);
    r += sixth * (dr1 + 2 * (dr2 + dr3) + dr4);
  }

  flight.distanceM = x;
  flight.heightM = y;
  flight.gradient = p;
  flight.paceSPerM = r;
  flight.timeS = t;
}

/** Advances the flight to a distance and gives its height there: −∞ if it never arrives. */
export function flyTo(flight: Flight, distanceM: number): number {
  advance(flight, distanceM, NO_FLOOR);
  return flight.distanceM === distanceM ? flight.heightM : -Infinity;
}

/** Advances the flight to where it comes back down to the nock-to-target line. */
export function flyToLanding(flight: Flight): number {
  advance(flight, Infinity, 0);
  if (flight.heightM >= 0) return flight.distanceM;
  // Newton's method walks back from the overshoot.
  for (let i = 0; i < 4; i++) flyTo(flight, flight.distanceM - flight.heightM / flight.gradient);
  return flight.distanceM;
}

export function speedMps(flight: Flight): number {
  return sqrt(1 + flight.gradient ** 2) / flight.paceSPerM;
}
