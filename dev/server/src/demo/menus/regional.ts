import { type Card } from './card';

export const thali: Card = {
  Thalis: [
    ['Special thali', 'veg', 50, 'Served until you say stop'],
    ['Everyday thali', 'veg', 38, 'Two vegetables, dal, roti, rice and a sweet'],
    ['Child’s thali', 'veg', 25],
  ],
  'By the bowl': [
    ['Dal', 'veg', 14],
    ['Seasonal sabzi', 'veg', 17],
    ['Curd rice', 'veg', 14],
  ],
  'To finish': [
    ['Sweet of the day', 'veg', 11],
    ['Spiced buttermilk', 'veg', 5],
  ],
};

export const tiffin: Card = {
  Tiffin: [
    ['Ghee podi idli', 'veg', 22, 'Tossed in gunpowder'],
    ['Medu vada', 'veg', 18, 'Two, with sambar'],
    ['Pongal', 'veg', 23, 'Rice and moong, pepper and cashew'],
  ],
  Dosas: [
    ['Masala dosa', 'veg', 29],
    ['Onion rava dosa', 'veg', 31],
    ['Set dosa', 'veg', 24, 'Three soft ones, with sagu'],
    ['Tomato uttapam', 'veg', 28],
  ],
  'To finish': [
    ['Kesari bath', 'veg', 15],
    ['Filter coffee', 'veg', 11],
  ],
};

export const coastal: Card = {
  'From the tawa': [
    ['Pomfret fry', 'nonVeg', 38, 'Whole, in a semolina crust'],
    ['Squid pepper fry', 'nonVeg', 25],
    ['Mushroom ghee roast', 'veg', 19],
    ['Raw banana fry', 'veg', 14],
  ],
  Curries: [
    ['Prawn curry', 'nonVeg', 30, 'Coconut and kokum'],
    ['Crab masala', 'nonVeg', 40],
    ['Fish thali', 'nonVeg', 33, 'Curry, a fry, rice and solkadhi'],
    ['Egg roast', 'egg', 17],
    ['Vegetable stew', 'veg', 18],
  ],
  'On the side': [
    ['Neer dosa', 'veg', 6],
    ['Appam', 'veg', 4],
    ['Red rice', 'veg', 8],
  ],
  'To finish': [
    ['Tender coconut payasam', 'veg', 11],
    ['Caramel custard', 'egg', 10],
    ['Solkadhi', 'veg', 6],
  ],
};
