export { booking } from './booking';
export { city } from './city';
export { common } from './common';
export { home } from './home';
export { profile } from './profile';
export { restaurant } from './restaurant';
export { signIn } from './sign-in';
