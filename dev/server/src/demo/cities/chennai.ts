import { type CityGuide } from './guide';

export const CHENNAI: CityGuide = {
  city: { name: 'Chennai', lat: 13.0604, lng: 80.2496 },
  localities: [
    ['Nungambakkam', 13.059, 80.245, 'Khader Nawaz Khan Road', '600034'],
    ['Besant Nagar', 13.0, 80.266, '2nd Avenue', '600090'],
    ['Alwarpet', 13.034, 80.254, 'TTK Road', '600018'],
    ['Mylapore', 13.034, 80.268, 'North Mada Street', '600004'],
    ['T. Nagar', 13.042, 80.237, 'GN Chetty Road', '600017'],
    ['Anna Nagar', 13.086, 80.212, 'Shanthi Colony Main Road', '600040'],
    ['Guindy', 13.01, 80.215, 'Anna Salai', '600032'],
  ],
  listings: [
    ["Paati's Podi Kadai", 'tiffin', ['South Indian', 'Beverages']],
    ['Kattumaram Catch', 'coastal', ['Seafood', 'Chettinad']],
    ['Davara Diaries', 'cafe'],
    ['Vaazhai Virundhu Illam', 'thali', ['South Indian', 'Thali']],
    ['Seeraga Samba Sabha', 'biryani', ['Biryani', 'Chettinad']],
    ['Coromandel Forno', 'italian'],
    ['The Pavilion at Marutham Grand', 'hotel'],
    ['Nami Kaze', 'japanese'],
    ['Surfboard Sliders', 'burgers'],
    ['Silk Junk Kitchen', 'chinese'],
    ['Mada Veedhi Tiffins', 'tiffin'],
    ['Rose Milk Reverie', 'desserts'],
    ['Grand Trunk Tadka', 'curry'],
    ['The Second Innings Lounge', 'bar'],
    ['Milagu Meen Mess', 'coastal', ['Chettinad', 'Seafood']],
    ['Sundal Sandhai', 'chaat'],
    ['Ember Arcot', 'tandoor'],
    ['Kolam & Crumb', 'cafe'],
  ],
};
