import { type Route } from '../route';
import { adminCityRoutes } from './admin/cities';
import { adminEventRoutes } from './admin/events';
import { adminFestivalRoutes } from './admin/festivals';
import { adminOfferRoutes } from './admin/offers';
import { adminPhotoRoutes } from './admin/photos';
import { adminRefundRoutes } from './admin/refunds';
import { adminRestaurantRoutes } from './admin/restaurants';
import { adminReviewRoutes } from './admin/reviews';
import { adminStaffRoutes } from './admin/staff';
import { authRoutes } from './auth';
import { bookingRoutes } from './bookings';
import { cityRoutes } from './cities';
import { eventRoutes } from './events';
import { festivalRoutes } from './festivals';
import { meRoutes } from './me';
import { membershipRoutes } from './membership';
import { offerRoutes } from './offers';
import { partnerRoutes } from './partner';
import { paymentRoutes } from './payments';
import { photoRoutes } from './photos';
import { restaurantRoutes } from './restaurants';
import { reviewRoutes } from './reviews';
import { searchRoutes } from './search';

export const ROUTES: Route[] = [
  ...searchRoutes,
  ...restaurantRoutes,
  ...photoRoutes,
  ...offerRoutes,
  ...festivalRoutes,
  ...bookingRoutes,
  ...paymentRoutes,
  ...eventRoutes,
  ...membershipRoutes,
  ...reviewRoutes,
  ...partnerRoutes,
  ...cityRoutes,
  ...meRoutes,
  ...authRoutes,
  ...adminCityRoutes,
  ...adminRestaurantRoutes,
  ...adminPhotoRoutes,
  ...adminOfferRoutes,
  ...adminFestivalRoutes,
  ...adminEventRoutes,
  ...adminReviewRoutes,
  ...adminStaffRoutes,
  ...adminRefundRoutes,
];
