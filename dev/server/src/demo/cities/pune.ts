import { type CityGuide } from './guide';

export const PUNE: CityGuide = {
  city: { name: 'Pune', lat: 18.5204, lng: 73.8567 },
  localities: [
    ['Sadashiv Peth', 18.511, 73.85, 'Tilak Road', '411030'],
    ['Koregaon Park', 18.537, 73.894, 'North Main Road', '411001'],
    ['Deccan Gymkhana', 18.519, 73.841, 'Fergusson College Road', '411004'],
    ['Baner', 18.559, 73.787, 'Baner Road', '411045'],
    ['Kothrud', 18.507, 73.808, 'Paud Road', '411038'],
    ['Camp', 18.514, 73.879, 'East Street', '411001'],
    ['Viman Nagar', 18.567, 73.914, 'Datta Mandir Road', '411014'],
  ],
  listings: [
    ['Wada Pangat', 'thali', ['Maharashtrian', 'Thali']],
    ['Banyan e Basilico', 'italian'],
    ['Two Bicycles Cafe', 'cafe'],
    ['Sahyadri Malt House', 'bar'],
    ['Solkadhi Stories', 'coastal', ['Seafood', 'Malvani']],
    ['Cantonment Coals', 'tandoor'],
    ['Plum Pagoda', 'chinese'],
    ['Tarri Tales', 'chaat', ['Street Food', 'Maharashtrian']],
    ['Koi Lane Seven', 'japanese'],
    ['Tekdi Tiffin Ghar', 'tiffin'],
    ['Pit Lane Patties', 'burgers'],
    ['Sajuk Tup Biryani Ghar', 'biryani'],
    ['Mawa & Meringue', 'desserts'],
    ['The Terrace at Mutha Regency', 'hotel'],
    ['Sarson Sadak', 'curry'],
    ['Afternoon Nap Coffee', 'cafe'],
  ],
};
