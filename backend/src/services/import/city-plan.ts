import { metresBetween, type Position } from '@aaiye/rules/geo';
import { type AdminCity } from '@aaiye/schemas/admin/city';

import { commonest, median } from '../../core/lists';
import { type Reading } from './cells';
import { type Row } from './row';

// Wide enough for all of Goa, or for Delhi with its neighbours.
const CITY_REACH_KM = 100;

export interface CityPlan {
  name: string;
  /** Diners don't see a city until it has one. */
  centre?: Position;
  change?: 'created' | 'centred';
}

function isWithinReach(centre: Position, position: Position): boolean {
  return metresBetween(centre, position) <= CITY_REACH_KM * 1000;
}

export function centreOf(city: AdminCity | undefined): Position | undefined {
  if (!city || city.lat === null || city.lng === null) return undefined;
  return { lat: city.lat, lng: city.lng };
}

/** The median, which a few wrong positions can't move, provided that most rows lie around it. */
function centreFrom(rows: Row[]): Position | undefined {
  const positions = rows.flatMap(({ position }) => position.value ?? []);
  const centre = {
    lat: median(positions.map(({ lat }) => lat)),
    lng: median(positions.map(({ lng }) => lng)),
  };
  const around = positions.filter((position) => isWithinReach(centre, position));
  return around.length > positions.length / 2 ? centre : undefined;
}

/** The usual spelling. "PUNE" and "pune" become "Pune". */
function nameFrom(rows: Row[]): string {
  const name = commonest(rows.map(({ text }) => text.city)) ?? '';
  if (name !== name.toLowerCase() && name !== name.toUpperCase()) return name;
  return name.toLowerCase().replace(/(?<=^|[ (-])[a-z]/g, (letter) => letter.toUpperCase());
}

export function planCity(rows: Row[], existing: AdminCity | undefined): CityPlan {
  const settled = centreOf(existing);
  const centre = settled ?? centreFrom(rows);
  if (!existing) return { name: nameFrom(rows), centre, change: 'created' };
  return { name: existing.name, centre, change: centre && !settled ? 'centred' : undefined };
}

/** The row's position, if it can be right for its city. */
export function positionIn({ centre }: CityPlan, { position }: Row): Reading<Position> {
  if (!position.value) return position;
  if (!centre) return { problem: "The city's rows disagree on where it is" };
  return isWithinReach(centre, position.value)
    ? position
    : { problem: `The position is more than ${CITY_REACH_KM} km from the city's centre` };
}
