import { type CityGuide } from './guide';

export const KOLKATA: CityGuide = {
  city: { name: 'Kolkata', lat: 22.5626, lng: 88.3539 },
  localities: [
    ['Esplanade', 22.564, 88.353, 'Lenin Sarani', '700013'],
    ['Park Street', 22.552, 88.354, 'Park Street', '700016'],
    ['Ballygunge', 22.528, 88.365, 'Ballygunge Circular Road', '700019'],
    ['Tangra', 22.549, 88.388, 'Matheswartala Road', '700046'],
    ['Hindustan Park', 22.518, 88.361, 'Purna Das Road', '700029'],
    ['Salt Lake', 22.587, 88.409, '1st Avenue', '700064'],
    ['Alipore', 22.533, 88.332, 'Belvedere Road', '700027'],
  ],
  listings: [
    ['Aloo Aar Attar', 'biryani', ['Biryani', 'Awadhi']],
    ['The Blue Tram Room', 'bar'],
    ['Thammar Kansar Thala', 'thali', ['Bengali', 'Thali']],
    ["Auntie Chiu's Eating House", 'chinese'],
    ['Adda & Afterword', 'cafe'],
    ['Shorshe Nouka', 'coastal', ['Bengali', 'Seafood']],
    ['The Palm Court at Hooghly House', 'hotel'],
    ['Kathi Kahini', 'tandoor'],
    ['Nolen & Nutmeg', 'desserts'],
    ['Cucina Maidan', 'italian'],
    ['Three Tigers Noodle Hall', 'chinese'],
    ['Phuchka Para', 'chaat'],
    ['Yellow Cab Patties', 'burgers'],
    ['Sakura Ghat', 'japanese'],
    ['Dhaba Number Baaro', 'curry'],
    ['Idli on Howrah Time', 'tiffin'],
    ['Metiabruz Degh', 'biryani'],
    ['Little Magazine Cafe', 'cafe'],
  ],
};
