export interface Position {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_000;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Metres along the ground, by the haversine formula. */
export function metresBetween(a: Position, b: Position): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function nearestTo<Place extends Position>(
  position: Position,
  places: readonly Place[],
): Place | undefined {
  return [...places].sort((a, b) => metresBetween(position, a) - metresBetween(position, b))[0];
}
