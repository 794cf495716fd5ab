/** ½·ρ·C_D·A, with C_D taken on the shaft's cross-section. */
export function shaftDragKgPerM(
  diameterM: number,
  dragCoefficient: number,
  densityKgPerM3: number,
): number {
  return 0.5 * densityKgPerM3 * dragCoefficient * Math.PI * (diameterM / 2) ** 2;
}

/** Over a flat stretch, speed falls as e^(−k·x). */
export function speedKept(dragPerM: number, distanceM: number): number {
  return Math.exp(-dragPerM * distanceM);
}

export function dragPerMFromSpeeds(nearSpeed: number, farSpeed: number, gapM: number): number {
  return Math.log(nearSpeed / farSpeed) / gapM;
}
