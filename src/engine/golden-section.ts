const GOLDEN_FRACTION = (Math.sqrt(5) - 1) / 2;

/**
 * Where a function with one dip is least, to within `tolerance`.
 * Ties move the search upwards, so a cost that is infinite at the low end is left behind.
 */
export function goldenSectionMinimum(
  cost: (x: number) => number,
  low: number,
  high: number,
  tolerance: number,
): number {
  let left = high - GOLDEN_FRACTION * (high - low);
  let right = low + GOLDEN_FRACTION * (high - low);
  let leftCost = cost(left);
  let rightCost = cost(right);
  while (high - low > tolerance) {
    if (leftCost < rightCost) {
      high = right;
      right = left;
      rightCost = leftCost;
      left = high - GOLDEN_FRACTION * (high - low);
      leftCost = cost(left);
    } else {
      low = left;
      left = right;
      leftCost = rightCost;
      right = low + GOLDEN_FRACTION * (high - low);
      rightCost = cost(right);
    }
  }
  return leftCost < rightCost ? left : right;
}
