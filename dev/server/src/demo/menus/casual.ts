import { type Card, type Line } from './card';

const COFFEE: Line[] = [
  ['Cappuccino', 'veg', 22],
  ['Cold coffee', 'veg', 25],
  ['Hot chocolate', 'veg', 26],
];

export const cafe: Card = {
  'All-day breakfast': [
    ['Masala omelette', 'egg', 28, 'With buttered toast'],
    ['Mushroom toast', 'veg', 34, 'On sourdough'],
    ['Chicken club sandwich', 'nonVeg', 40],
    ['Granola bowl', 'veg', 32],
  ],
  Bakes: [
    ['Banana bread', 'egg', 18],
    ['Cinnamon roll', 'veg', 20],
  ],
  'Coffee and more': COFFEE,
};

export const desserts: Card = {
  'Cakes and tarts': [
    ['Baked cheesecake', 'egg', 42],
    ['Chocolate tart', 'egg', 38, 'Dark, with sea salt'],
    ['Eggless truffle slice', 'veg', 32],
    ['Almond croissant', 'egg', 30],
  ],
  Frozen: [
    ['Brownie sundae', 'egg', 40],
    ['Sitaphal ice cream', 'veg', 24],
  ],
  'Coffee and more': COFFEE,
};

export const burgers: Card = {
  Burgers: [
    ['Fried chicken burger', 'nonVeg', 33, 'With slaw and pickles'],
    ['Lamb burger', 'nonVeg', 40],
    ['Paneer burger', 'veg', 30],
    ['Fried egg bun', 'egg', 23],
  ],
  Sides: [
    ['Peri peri fries', 'veg', 15],
    ['Onion rings', 'veg', 16],
    ['Hot wings', 'nonVeg', 27],
  ],
  Shakes: [
    ['Chocolate shake', 'veg', 20],
    ['Fresh lime soda', 'veg', 10],
  ],
};

export const bar: Card = {
  'To share': [
    ['Mezze platter', 'veg', 22, 'Hummus, falafel and warm pita'],
    ['Chilli cheese toast', 'veg', 13],
    ['Calamari', 'nonVeg', 20],
    ['Devilled eggs', 'egg', 12],
  ],
  'Larger plates': [
    ['Keema pav', 'nonVeg', 20],
    ['Fish and chips', 'nonVeg', 24],
    ['Wild mushroom khichdi', 'veg', 19],
  ],
  Coolers: [
    ['Kokum cooler', 'veg', 10],
    ['Guava and chilli fizz', 'veg', 11],
    ['Ginger ale', 'veg', 9, 'Brewed here'],
  ],
};
