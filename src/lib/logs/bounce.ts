/** A second tap this soon after the first was not meant. */
const BOUNCE_MS = 500;

export function isBounce(at: number, previousAt: number | null): boolean {
  return previousAt !== null && Math.abs(at - previousAt) < BOUNCE_MS;
}

export interface TouchPoint {
  pageX: number;
  pageY: number;
  timestamp: number;
}

/** In points: about how far a finger strays, and less than from one control's middle to the next. */
const SPOT_RADIUS = 28;

export function isSameSpot(a: TouchPoint, b: TouchPoint): boolean {
  return Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) < SPOT_RADIUS;
}
