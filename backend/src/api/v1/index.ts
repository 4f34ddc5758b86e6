import { type Route } from '../route';
import { adminCityRoutes } from './admin/cities';
import { adminRestaurantRoutes } from './admin/restaurants';
import { adminStaffRoutes } from './admin/staff';
import { authRoutes } from './auth';
import { bookingRoutes } from './bookings';
import { cityRoutes } from './cities';
import { meRoutes } from './me';
import { partnerRoutes } from './partner';
import { photoRoutes } from './photos';
import { restaurantRoutes } from './restaurants';

export const ROUTES: Route[] = [
  ...restaurantRoutes,
  ...photoRoutes,
  ...bookingRoutes,
  ...partnerRoutes,
  ...cityRoutes,
  ...meRoutes,
  ...authRoutes,
  ...adminCityRoutes,
  ...adminRestaurantRoutes,
  ...adminStaffRoutes,
];
