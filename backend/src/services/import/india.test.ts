import { expect, test } from 'vitest';

import { isInIndia } from './india';

const INSIDE = `
  Amritsar 31.63 74.87, Agartala 23.83 91.28, Port-Blair 11.62 92.73, Kavaratti 10.57 72.64,
  Leh 34.16 77.58, Gangtok 27.33 88.61, Siliguri 26.72 88.43, Kanyakumari 8.08 77.55,
  Srinagar 34.08 74.8, Jammu 32.73 74.86, Kargil 34.56 76.13, Jaisalmer 26.92 70.91,
  Firozpur 30.93 74.61, Ganganagar 29.9 73.88, Dwarka 22.24 68.97, Rameswaram 9.29 79.31,
  Darjeeling 27.04 88.26, Cooch-Behar 26.32 89.45, Jalpaiguri 26.52 88.72, Malda 25.01 88.14,
  Shillong 25.58 91.89, Tawang 27.59 91.87, Imphal 24.82 93.94, Aizawl 23.73 92.72,
  Dibrugarh 27.47 94.91, Pithoragarh 29.58 80.22, Gorakhpur 26.76 83.37, Puri 19.8 85.83,
  Chennai 13.08 80.28, Visakhapatnam 17.69 83.3, Mumbai 18.91 72.81, Minicoy 8.28 73.05`;

const OUTSIDE = `
  Colombo 6.93 79.85, Jaffna 9.66 80.02, Kathmandu 27.72 85.32, Pokhara 28.21 83.99,
  Biratnagar 26.46 87.28, Dhaka 23.81 90.41, Sylhet 24.9 91.87, Comilla 23.46 91.18,
  Rajshahi 24.38 88.62, Chattogram 22.36 91.78, Lahore 31.55 74.34, Sialkot 32.49 74.53,
  Karachi 24.86 67.01, Islamabad 33.68 73.05, Thimphu 27.47 89.64, Lhasa 29.65 91.14,
  Yangon 16.84 96.17, Malé 4.18 73.51, Dubai 25.2 55.27`;

function placesJudged(inIndia, list) {
  const places = list.split(',').map((place) => place.trim().split(' '));
  return places.filter(([, lat, lng]) => isInIndia({ lat: +lat, lng: +lng }) === inIndia);
}

test("India's border towns and islands are inside", () => {
  expect(placesJudged(false, INSIDE)).toEqual([]);
});

test("its neighbours' cities are outside", () => {
  expect(placesJudged(true, OUTSIDE)).toEqual([]);
});
