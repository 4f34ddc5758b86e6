import { type NewCity } from '@aaiye/schemas/admin/city';

import { type Kitchen } from '../kitchens';

type Locality = [name: string, lat: number, lng: number, street: string, pinCode: string];

/** With no cuisines of its own, a restaurant takes its kitchen's. */
export type Listing = [name: string, kitchen: Kitchen, cuisines?: string[]];

/** The localities are real, and the restaurants are invented. */
export interface CityGuide {
  city: NewCity;
  localities: Locality[];
  /** In Home's order, taking the localities in turn. A kitchen has covers for three of them. */
  listings: Listing[];
}
