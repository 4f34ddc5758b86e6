import { type CityGuide } from './guide';

export const HYDERABAD: CityGuide = {
  city: { name: 'Hyderabad', lat: 17.385, lng: 78.4867 },
  localities: [
    ['Abids', 17.392, 78.476, 'Abids Road', '500001'],
    ['Banjara Hills', 17.4156, 78.4347, 'Road No. 12', '500034'],
    ['Jubilee Hills', 17.432, 78.407, 'Road No. 36', '500033'],
    ['Charminar', 17.363, 78.474, 'Pathergatti Road', '500002'],
    ['Madhapur', 17.448, 78.391, 'Hitech City Road', '500081'],
    ['Gachibowli', 17.44, 78.349, 'Old Mumbai Highway', '500032'],
    ['Himayatnagar', 17.402, 78.484, 'Liberty Road', '500029'],
  ],
  listings: [
    ['Dum Deccani', 'biryani', ['Hyderabadi', 'Biryani']],
    ['The Pearl Room at Koh-e-Deccan', 'hotel'],
    ['Boulder & Barrel', 'bar'],
    ['Patthar Aur Angaar', 'tandoor', ['Hyderabadi', 'Kebab', 'Mughlai']],
    ['Karam Podi Corner', 'tiffin', ['South Indian', 'Andhra']],
    ['Piazza Perla', 'italian'],
    ['Pauna Chai Parlour', 'cafe'],
    ['Ammamma Vistari', 'thali', ['Andhra', 'Thali']],
    ['Golden Carp Kitchen', 'chinese'],
    ['Hoshi Ishi', 'japanese'],
    ['Ittar Gali Dastarkhwan', 'biryani', ['Hyderabadi', 'Biryani', 'Kebab']],
    ['Night Shift Burgers', 'burgers'],
    ['Godavari Royyalu', 'coastal', ['Seafood', 'Andhra']],
    ['Khubani & Cream', 'desserts'],
    ['Mirchi Bajji Bazaar', 'chaat'],
    ['Salan Sarai', 'curry'],
    ['Potli Nizami', 'biryani', ['Hyderabadi', 'Biryani', 'Mughlai']],
    ['Minar Shadow Cafe', 'cafe'],
  ],
};
