import { type Kitchen } from '../kitchens';
import { type DemoRestaurant } from '../restaurants';

// Every dish is singular, so that it fits any sentence.
const BY_KITCHEN: Record<Kitchen, string[]> = {
  curry: ['dal makhani', 'butter chicken', 'paneer lababdar', 'rogan josh', 'garlic naan'],
  tandoor: ['galouti kebab', 'mutton seekh', 'malai tikka', 'paneer tikka', 'raan'],
  biryani: ['mutton biryani', 'chicken biryani', 'egg biryani', 'kebab platter', 'veg biryani'],
  thali: ['special thali', 'dal', 'seasonal sabzi', 'sweet of the day'],
  tiffin: ['masala dosa', 'ghee podi idli', 'filter coffee', 'medu vada', 'pongal'],
  coastal: ['prawn curry', 'pomfret fry', 'crab masala', 'fish thali', 'squid pepper fry'],
  chaat: ['pani puri', 'dahi puri', 'pav bhaji', 'aloo tikki', 'kulfi'],
  chinese: ['dumpling basket', 'chilli chicken', 'burnt garlic rice', 'noodle soup'],
  japanese: ['salmon nigiri', 'miso ramen', 'prawn tempura', 'avocado roll', 'katsu curry'],
  italian: ['margherita', 'mushroom risotto', 'tiramisu', 'burrata', 'aglio olio'],
  cafe: ['cold coffee', 'masala omelette', 'banana bread', 'mushroom toast', 'cappuccino'],
  desserts: ['baked cheesecake', 'chocolate tart', 'almond croissant', 'brownie sundae'],
  burgers: ['fried chicken burger', 'lamb burger', 'paneer burger', 'chocolate shake'],
  bar: ['mezze platter', 'keema pav', 'chilli cheese toast', 'kokum cooler', 'calamari'],
  hotel: ['buffet', 'dessert counter', 'grilled fish', 'Sunday brunch', 'lamb shank'],
};

const BY_REGION: Record<string, string[]> = {
  Andhra: ['gongura mutton', 'chilli chicken', 'pappu with ghee', 'prawn fry'],
  Bengali: ['shorshe ilish', 'kosha mangsho', 'bhetki paturi', 'mishti doi'],
  Chettinad: ['pepper chicken', 'meen kuzhambu', 'mutton chukka', 'crab roast'],
  Gujarati: ['undhiyu', 'kadhi', 'khandvi', 'shrikhand'],
  Hyderabadi: ['dum biryani', 'haleem', 'patthar ka gosht', 'double ka meetha'],
  Karnataka: ['bisi bele bath', 'ragi mudde', 'holige', 'akki rotti'],
  Maharashtrian: ['puran poli', 'bharli vangi', 'kothimbir vadi', 'pithla bhakri'],
  Rajasthani: ['dal baati churma', 'gatte ki sabzi', 'ker sangri', 'ghevar'],
};

export function dishesOf({ cuisines, kitchen }: DemoRestaurant): string[] {
  return BY_REGION[cuisines[0] ?? ''] ?? BY_KITCHEN[kitchen];
}
