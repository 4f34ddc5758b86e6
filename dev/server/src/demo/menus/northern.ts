import { type Card, type Line } from './card';

const BREADS: Line[] = [
  ['Tandoori roti', 'veg', 3],
  ['Garlic naan', 'veg', 5],
  ['Laccha paratha', 'veg', 5],
  ['Jeera rice', 'veg', 13],
];

const SWEETS: Line[] = [
  ['Gulab jamun', 'veg', 10, 'Two, served warm'],
  ['Kesar phirni', 'veg', 11, 'Ground rice and saffron, set in clay'],
  ['Sweet lassi', 'veg', 9],
];

export const curry: Card = {
  Starters: [
    ['Paneer tikka', 'veg', 22, 'Charred with peppers and ajwain'],
    ['Dahi ke kebab', 'veg', 20, 'Hung curd in a crisp shell'],
    ['Anda ghotala', 'egg', 17, 'Grated egg masala with buttered pav'],
    ['Amritsari machhi', 'nonVeg', 27, 'Sole in gram flour batter'],
  ],
  Mains: [
    ['Dal makhani', 'veg', 21, 'Black lentils, simmered overnight'],
    ['Paneer lababdar', 'veg', 24, 'In a tomato and cashew gravy'],
    ['Dhaba egg curry', 'egg', 20],
    ['Butter chicken', 'nonVeg', 28, 'Tandoori chicken, tomato and cream'],
    ['Rogan josh', 'nonVeg', 33, 'Mutton on the bone, with Kashmiri chilli'],
  ],
  'Breads and rice': BREADS,
  'To finish': SWEETS,
};

export const tandoor: Card = {
  Kebabs: [
    ['Galouti kebab', 'nonVeg', 27, 'Smoked mutton, on a small paratha'],
    ['Mutton seekh', 'nonVeg', 26],
    ['Malai tikka', 'nonVeg', 24, 'Chicken, cream and cardamom'],
    ['Paneer tikka', 'veg', 21],
    ['Tandoori mushrooms', 'veg', 19],
  ],
  Mains: [
    ['Raan', 'nonVeg', 55, 'Slow-roast leg of lamb, for two'],
    ['Murgh korma', 'nonVeg', 27],
    ['Nargisi kofta', 'nonVeg', 28, 'Egg in minced mutton'],
    ['Kaali dal', 'veg', 19],
  ],
  'Breads and rice': BREADS,
  'To finish': SWEETS,
};

export const biryani: Card = {
  Biryani: [
    ['Mutton biryani', 'nonVeg', 40, 'Sealed and cooked on dum'],
    ['Chicken biryani', 'nonVeg', 33, 'With salan and raita'],
    ['Egg biryani', 'egg', 26],
    ['Veg biryani', 'veg', 25],
  ],
  'On the side': [
    ['Kebab platter', 'nonVeg', 42, 'Seekh, tikka and shami'],
    ['Chicken 65', 'nonVeg', 26],
    ['Paneer 65', 'veg', 23],
    ['Burani raita', 'veg', 7],
  ],
  'To finish': SWEETS,
};

export const chaat: Card = {
  Chaat: [
    ['Pani puri', 'veg', 17, 'Six, with mint and tamarind waters'],
    ['Dahi puri', 'veg', 23],
    ['Aloo tikki', 'veg', 22, 'With chhole and both chutneys'],
    ['Raj kachori', 'veg', 32],
  ],
  'From the tawa': [
    ['Pav bhaji', 'veg', 40, 'With two buttered pav'],
    ['Chhole kulche', 'veg', 38],
    ['Misal pav', 'veg', 30],
  ],
  'To finish': [
    ['Kulfi', 'veg', 20],
    ['Jalebi with rabdi', 'veg', 27],
    ['Masala chai', 'veg', 9],
  ],
};
