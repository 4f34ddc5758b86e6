import { type Line } from './card';

/** These open the menu of a restaurant whose first cuisine is the region's. */
export const SPECIALS: Record<string, Line[]> = {
  Andhra: [
    ['Gongura mutton', 'nonVeg', 40, 'With sorrel leaves'],
    ['Chilli chicken', 'nonVeg', 31],
    ['Prawn fry', 'nonVeg', 38],
    ['Pappu with ghee', 'veg', 16],
  ],
  Bengali: [
    ['Shorshe ilish', 'nonVeg', 48, 'Hilsa in mustard'],
    ['Kosha mangsho', 'nonVeg', 38],
    ['Bhetki paturi', 'nonVeg', 33, 'Steamed in banana leaf'],
    ['Mishti doi', 'veg', 9],
  ],
  Chettinad: [
    ['Pepper chicken', 'nonVeg', 26],
    ['Meen kuzhambu', 'nonVeg', 28, 'Fish in tamarind'],
    ['Mutton chukka', 'nonVeg', 31],
    ['Crab roast', 'nonVeg', 39],
  ],
  Gujarati: [
    ['Undhiyu', 'veg', 26, 'Winter vegetables and muthia'],
    ['Kadhi', 'veg', 14],
    ['Khandvi', 'veg', 14],
    ['Shrikhand', 'veg', 13],
  ],
  Hyderabadi: [
    ['Dum biryani', 'nonVeg', 36],
    ['Haleem', 'nonVeg', 30, 'Mutton and wheat, pounded smooth'],
    ['Patthar ka gosht', 'nonVeg', 37],
    ['Double ka meetha', 'veg', 12],
  ],
  Karnataka: [
    ['Bisi bele bath', 'veg', 18],
    ['Ragi mudde', 'veg', 15, 'With greens saaru'],
    ['Akki rotti', 'veg', 13],
    ['Holige', 'veg', 10],
  ],
  Maharashtrian: [
    ['Puran poli', 'veg', 14],
    ['Bharli vangi', 'veg', 21, 'Brinjal stuffed with peanut'],
    ['Kothimbir vadi', 'veg', 15],
    ['Pithla bhakri', 'veg', 20],
  ],
  Rajasthani: [
    ['Dal baati churma', 'veg', 30],
    ['Gatte ki sabzi', 'veg', 21],
    ['Ker sangri', 'veg', 24, 'Desert beans and berries'],
    ['Ghevar', 'veg', 13],
  ],
};
