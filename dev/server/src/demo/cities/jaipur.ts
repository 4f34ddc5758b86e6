import { type CityGuide } from './guide';

export const JAIPUR: CityGuide = {
  city: { name: 'Jaipur', lat: 26.9124, lng: 75.7873 },
  localities: [
    ['C Scheme', 26.909, 75.801, 'Ashok Marg', '302001'],
    ['Civil Lines', 26.907, 75.783, 'Jacob Road', '302006'],
    ['Johari Bazaar', 26.92, 75.826, 'Johari Bazaar Road', '302003'],
    ['Bani Park', 26.93, 75.792, 'Kabir Marg', '302016'],
    ['Malviya Nagar', 26.855, 75.813, 'Jawaharlal Nehru Marg', '302017'],
    ['Vaishali Nagar', 26.911, 75.743, 'Amrapali Marg', '302021'],
    ['Raja Park', 26.896, 75.828, 'Govind Marg', '302004'],
  ],
  listings: [
    ['Baisa Ro Bajot', 'thali', ['Rajasthani', 'Thali']],
    ['The Mirror Hall at Gulabi Niwas', 'hotel'],
    ['Kachori Chaupar', 'chaat'],
    ['Mathania Mahal', 'curry', ['Rajasthani', 'North Indian']],
    ['Blue Pottery Brew', 'cafe'],
    ['Cortile Rosa', 'italian'],
    ['Shikargah Sigri', 'tandoor'],
    ['Kite String Rooftop', 'bar'],
    ['Peony Gate', 'chinese'],
    ['Ghevar & Ganache', 'desserts'],
    ['Ker Sangri Kothi', 'thali', ['Rajasthani', 'Thali']],
    ['Camel Cart Burgers', 'burgers'],
    ['Dosa Darwaza', 'tiffin'],
    ['Rangrez Degh', 'biryani'],
    ['Sabaku Sushi', 'japanese'],
    ['Chulha Chaubara', 'curry'],
  ],
};
