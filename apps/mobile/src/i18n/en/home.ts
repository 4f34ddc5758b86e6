export const home = {
  changeCity: '{{city}}. Change city',
  diningIn: 'Dining in',
  partner: 'Partner',
  nearYou: 'Near you',
  nearestFirst: 'Nearest first',
  topRatedFirst: 'Top rated in {{city}}',
  locate: 'Locate me',
  locationOff: 'Location is off',
  locationOffHint: 'Allow it in your settings to see the nearest places first.',
  empty: 'No restaurants in this city yet',
  emptyHint: 'We are adding places all the time.',
  otherCity: 'Choose another city',
};
