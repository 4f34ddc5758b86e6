import { expect, test } from 'vitest';

import { matchColumns } from './columns';

test.each([
  [
    'name',
    [
      ' NAME ',
      'restaurant_name',
      'RestaurantName',
      'Resturant Name',
      'Name of the restaurant',
      'Restaurant',
    ],
  ],
  ['address', ['Adress', 'Full Address']],
  ['cuisines', ['cusine', 'Cuisine(s)']],
  ['lat', ['Lattitude', 'LAT']],
  ['lng', ['Longtitude', 'Long.']],
  ['costForTwo', ['Avg. cost for two (₹)', 'approx_cost(for two people)', 'Cost for 2']],
  ['hours', ['Timings', 'Hours of operation']],
])('%s is found by the headers people use', (field, headers) => {
  for (const header of headers) expect(matchColumns([header]), header).toEqual({ [field]: 0 });
});

test('headers that only resemble a field are left alone', () => {
  const headers = [
    'Restaurant ID',
    'Price range',
    'Cost for 1',
    'Cost per person',
    'County',
    'Owner name',
    'Happy hours',
    'Rating',
    'Altitude',
  ];
  expect(matchColumns(headers)).toEqual({});
});

test('the best of several columns is taken', () => {
  const headers = ['Locality Verbose', 'Area', 'Locality', 'Price', 'Cost for two'];
  expect(matchColumns(headers)).toEqual({ locality: 2, costForTwo: 4 });
});
