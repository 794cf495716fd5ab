/**
 * The specification's plain method, which defines the right answers: RK4 in time at 1 ms, and
 * bisection to 0.01 mm at the target. It shares no code with the app.
 */
const G = 9.81;
const DT = 0.001;
const TOLERANCE_M = 1e-5;
const LOWEST_RAD = (-5 * Math.PI) / 180;
const HIGHEST_RAD = Math.PI / 4;
/** Far enough below the target to be a miss whatever happens next. */
const FLOOR_M = -50;
const { sqrt } = Math;

export function projectileOf({ massGrains, velocityFps, dragFactor }) {
  return {
    speedMps: velocityFps * 0.3048,
    dragPerM: (dragFactor * 0.1) / (massGrains * 0.00006479891),
  };
}

/** The state as the arrow crosses a distance. One that never does scores lower the shorter it falls. */
export function referenceFlight({ speedMps, dragPerM: k }, angleRad, distanceM, slopeRad = 0) {
  const gx = -G * Math.sin(slopeRad);
  const gy = -G * Math.cos(slopeRad);
  let x = 0;
  let y = 0;
  let u = speedMps * Math.cos(angleRad);
  let w = speedMps * Math.sin(angleRad);
  for (let steps = 0; y > FLOOR_M && u > 0; steps++) {
    const d1 = k * sqrt(u * u + w * w);
    const au1 = gx - d1 * u;
    const aw1 = gy - d1 * w;
    const u2 = u + (DT / 2) * au1;
    const w2 = w + (DT / 2) * aw1;
    const d2 = k * sqrt(u2 * u2 + w2 * w2);
    const au2 = gx - d2 * u2;
    const aw2 = gy - d2 * w2;
    const u3 = u + (DT / 2) * au2;
    const w3 = w + (DT / 2) * aw2;
    const d3 = k * sqrt(u3 * u3 + w3 * w3);
    const au3 = gx - d3 * u3;
    const aw3 = gy - d3 * w3;
    const u4 = u + DT * au3;
    const w4 = w + DT * aw3;
    const d4 = k * sqrt(u4 * u4 + w4 * w4);
    const dx = (DT / 6) * (u + 2 * u2 + 2 * u3 + u4);
    const dy = (DT / 6) * (w + 2 * w2 + 2 * w3 + w4);
    if (x + dx >= distanceM) {
      const part = (distanceM - x) / dx;
      return { heightM: y + part * dy, timeS: (steps + part) * DT, speedMps: sqrt(u * u + w * w) };
    }
    x += dx;
    y += dy;
    u += (DT / 6) * (au1 + 2 * au2 + 2 * au3 + gx - d4 * u4);
    w += (DT / 6) * (aw1 + 2 * aw2 + 2 * aw3 + gy - d4 * w4);
  }
  return { heightM: FLOOR_M - (distanceM - x), timeS: NaN, speedMps: NaN };
}

function goldenSection(cost, low, high, tolerance) {
  const ratio = (Math.sqrt(5) - 1) / 2;
  let [a, b] = [high - ratio * (high - low), low + ratio * (high - low)];
  let [costA, costB] = [cost(a), cost(b)];
  while (high - low > tolerance) {
    if (costA < costB) {
      [high, b, costB] = [b, a, costA];
      a = high - ratio * (high - low);
      costA = cost(a);
    } else {
      [low, a, costA] = [a, b, costB];
      b = low + ratio * (high - low);
      costB = cost(b);
    }
  }
  return (low + high) / 2;
}

/** The lowest angle that reaches the distance, or null. */
export function referenceAngle(projectile, distanceM, slopeRad = 0) {
  const heightAt = (angleRad) => referenceFlight(projectile, angleRad, distanceM, slopeRad).heightM;
  let low = LOWEST_RAD;
  let high = HIGHEST_RAD;
  if (heightAt(high) < 0) {
    // With drag the longest shot leaves below 45°.
    high = goldenSection((angleRad) => -heightAt(angleRad), 0, HIGHEST_RAD, 1e-5);
    if (heightAt(high) < 0) return null;
  }
  for (let halvings = 0; halvings < 60; halvings++) {
    const middle = (low + high) / 2;
    const heightM = heightAt(middle);
    if (Math.abs(heightM) <= TOLERANCE_M) return middle;
    if (heightM < 0) low = middle;
    else high = middle;
  }
  return null;
}

export function referenceOffsetMm(sight, arrow, distanceM, slopeRad = 0) {
  const angleRad = referenceAngle(projectileOf(arrow), distanceM, slopeRad);
  if (angleRad === null) return null;
  const alpha = Math.atan(-sight.peepAboveNockMm / (distanceM * 1000));
  return sight.eyeToSightMm * Math.tan(angleRad - alpha);
}

/** Marks are `{ distanceM, travelMm }`. The tolerance is the app's own, 0.001 m/s. */
export function referenceVelocityFps(sight, arrow, marks) {
  const squaredError = (velocityFps) => {
    const differences = marks.map(
      ({ distanceM, travelMm }) =>
        travelMm - (referenceOffsetMm(sight, { ...arrow, velocityFps }, distanceM) ?? NaN),
    );
    const mean = differences.reduce((a, b) => a + b) / marks.length;
    const total = differences.reduce((sum, difference) => sum + (difference - mean) ** 2, 0);
    return Number.isNaN(total) ? Infinity : total;
  };
  return goldenSection(squaredError, 100, 450, 0.001 / 0.3048);
}
