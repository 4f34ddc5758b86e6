export const profile = {
  title: 'Profile',
  guestHint: 'Sign in with your mobile number to book tables and keep them in one place.',
  addName: 'Add your name',
  city: 'City',
  partner: 'Partner desk',
  partnerHint: "Your restaurant's bookings and slots",
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutHint: 'Your bookings stay with your number, and are here when you sign in again.',
  stay: 'Stay signed in',
};
