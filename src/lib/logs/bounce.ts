/** A second tap this soon after the first was not meant. */
export const BOUNCE_MS = 500;

export function isBounce(at: number, previousAt: number | null): boolean {
  return previousAt !== null && Math.abs(at - previousAt) < BOUNCE_MS;
}
