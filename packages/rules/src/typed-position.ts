import { type Position } from './geo';

const DEGREES = String.raw`([-+]?\d{1,3}(?:\.\d+)?)\s*°?`;
const PAIR = new RegExp(String.raw`^\(?\s*${DEGREES}\s*N?[,;\s]+${DEGREES}\s*E?\s*\)?$`, 'i');

/** A position as maps apps copy it: `19.0596, 72.8295` or `19.0596° N, 72.8295° E`. */
export function parsePosition(typed: string): Position | 'unreadable' | 'not_in_india' {
  const [, lat, lng] = PAIR.exec(typed.trim())?.map(Number) ?? [];
  if (lat === undefined || lng === undefined) return 'unreadable';
  // A box is enough to catch the usual slip, which is to swap the two.
  return lat >= 6 && lat <= 38 && lng >= 68 && lng <= 98 ? { lat, lng } : 'not_in_india';
}
