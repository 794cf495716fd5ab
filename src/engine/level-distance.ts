import { goldenSectionMinimum } from './golden-section';
import { createSightCurve, type Bow } from './sight';

const TURN_ROUND_SEARCH_M = { nearest: 1, farthest: 40, tolerance: 0.002 };
/** Straight lines between nodes this close stay within 0.01 mm of an ordinary bow's curve. */
const NODE_SPACING_M = 0.25;
const FARTHEST_LEVEL_DISTANCE_M = 150;

export interface LevelDistances {
  /** Where the pin is highest. Closer in, parallax takes it down again. */
  turnRoundM: number;
  turnRoundOffsetM: number;
  /** The level distance past the turn-round that an offset shoots; null when there is none. */
  distanceM(offsetM: number): number | null;
}

/** The level sight curve read backwards, from a table that grows only as far as it is asked. */
export function createLevelDistances(bow: Bow): LevelDistances {
  const curve = createSightCurve(bow);
  const { nearest, farthest, tolerance } = TURN_ROUND_SEARCH_M;
  // Searched over −distance, so that unreachable distances lie at the low end.
  const turnRoundM = -goldenSectionMinimum(
    (negated) => curve(-negated) ?? Infinity,
    -farthest,
    -nearest,
    tolerance,
  );
  const turnRoundOffsetM = curve(turnRoundM) ?? Infinity;
  const nodes = [turnRoundOffsetM];

  function extendPast(offsetM: number): boolean {
    while (nodes[nodes.length - 1]! <= offsetM) {
      const nextM = turnRoundM + nodes.length * NODE_SPACING_M;
      const next = nextM > FARTHEST_LEVEL_DISTANCE_M ? null : curve(nextM);
      if (next === null) return false;
      nodes.push(next);
    }
    return true;
  }

  function distanceM(offsetM: number): number | null {
    if (offsetM < turnRoundOffsetM || !extendPast(offsetM)) return null;
    let below = 0;
    let above = nodes.length - 1;
    while (above - below > 1) {
      const middle = (below + above) >> 1;
      if (nodes[middle]! <= offsetM) below = middle;
      else above = middle;
    }
    const fraction = (offsetM - nodes[below]!) / (nodes[above]! - nodes[below]!);
    return turnRoundM + (below + fraction) * NODE_SPACING_M;
  }

  return { turnRoundM, turnRoundOffsetM, distanceM };
}
