export const city = {
  tagline: 'Do come in.',
  welcome: 'Find a table you will love, and book it in a tap.',
  title: 'Choose your city',
  useLocation: 'Use my location',
  noLocation: "We couldn't get your location",
  noLocationHint: 'Pick your city below. You can allow location later in your settings.',
  find: 'Find a city',
  noMatch: 'We are not in “{{name}}” yet',
  noMatchHint: 'Check the spelling, or pick a city nearby.',
  none: 'No cities yet',
  noneHint: '{{brand.name}} is setting its first tables. Do look in again soon.',
};
