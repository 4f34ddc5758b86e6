// Each test file pays for loading React Native and the app, so the topics share this one.
import './support/launch';
import './topics/account';
import './topics/booking-form';
import './topics/booking-status';
import './topics/city';
import './topics/door';
import './topics/events';
import './topics/home';
import './topics/membership';
import './topics/my-bookings';
import './topics/offers';
import './topics/pay-bill';
import './topics/restaurant';
import './topics/reviews';
import './topics/search';
import './topics/sign-in';
import './topics/wallet';
