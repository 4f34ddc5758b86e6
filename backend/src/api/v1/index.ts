import { type Route } from '../route';
import { adminAuditRoutes } from './admin/audit';
import { adminCityRoutes } from './admin/cities';
import { adminEventRoutes } from './admin/events';
import { adminFestivalRoutes } from './admin/festivals';
import { adminImportRoutes } from './admin/imports';
import { adminMenuRoutes } from './admin/menus';
import { adminOfferRoutes } from './admin/offers';
import { adminPhotoRoutes } from './admin/photos';
import { adminRefundRoutes } from './admin/refunds';
import { adminReportRoutes } from './admin/reports';
import { adminRestaurantRoutes } from './admin/restaurants';
import { adminReviewRoutes } from './admin/reviews';
import { adminScheduleRoutes } from './admin/schedules';
import { adminStaffRoutes } from './admin/staff';
import { adminSupportRoutes } from './admin/support';
import { adminTeamRoutes } from './admin/team';
import { authRoutes } from './auth';
import { bookingRoutes } from './bookings';
import { cityRoutes } from './cities';
import { deskRoutes } from './desk';
import { eventRoutes } from './events';
import { festivalRoutes } from './festivals';
import { meRoutes } from './me';
import { membershipRoutes } from './membership';
import { menuRoutes } from './menus';
import { offerRoutes } from './offers';
import { partnerRoutes } from './partner';
import { paymentRoutes } from './payments';
import { photoRoutes } from './photos';
import { privacyRoutes } from './privacy';
import { restaurantRoutes } from './restaurants';
import { reviewRoutes } from './reviews';
import { savedRoutes } from './saved';
import { searchRoutes } from './search';
import { waitlistRoutes } from './waitlist';

export const ROUTES: Route[] = [
  ...searchRoutes,
  ...restaurantRoutes,
  ...menuRoutes,
  ...photoRoutes,
  ...offerRoutes,
  ...festivalRoutes,
  ...bookingRoutes,
  ...waitlistRoutes,
  ...paymentRoutes,
  ...eventRoutes,
  ...membershipRoutes,
  ...reviewRoutes,
  ...partnerRoutes,
  ...deskRoutes,
  ...cityRoutes,
  ...meRoutes,
  ...savedRoutes,
  ...privacyRoutes,
  ...authRoutes,
  ...adminCityRoutes,
  ...adminRestaurantRoutes,
  ...adminMenuRoutes,
  ...adminScheduleRoutes,
  ...adminPhotoRoutes,
  ...adminImportRoutes,
  ...adminOfferRoutes,
  ...adminFestivalRoutes,
  ...adminEventRoutes,
  ...adminReviewRoutes,
  ...adminStaffRoutes,
  ...adminTeamRoutes,
  ...adminSupportRoutes,
  ...adminAuditRoutes,
  ...adminRefundRoutes,
  ...adminReportRoutes,
];
