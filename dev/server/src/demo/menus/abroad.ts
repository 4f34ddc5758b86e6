import { type Card } from './card';

export const chinese: Card = {
  'Small plates': [
    ['Dumpling basket', 'nonVeg', 22, 'Six, chicken and chive'],
    ['Vegetable momos', 'veg', 18],
    ['Chilli chicken', 'nonVeg', 24],
    ['Crispy lotus stem', 'veg', 20, 'With honey and sesame'],
  ],
  'From the wok': [
    ['Kung pao prawns', 'nonVeg', 33],
    ['Tofu in black bean', 'veg', 23],
    ['Hakka noodles', 'veg', 19],
    ['Burnt garlic rice', 'egg', 19],
    ['Noodle soup', 'nonVeg', 21],
  ],
  'To finish': [
    ['Darsaan with ice cream', 'egg', 14],
    ['Jasmine tea', 'veg', 8],
  ],
};

export const japanese: Card = {
  Sushi: [
    ['Salmon nigiri', 'nonVeg', 21, 'Two pieces'],
    ['Spicy tuna roll', 'nonVeg', 27],
    ['Avocado roll', 'veg', 19],
  ],
  'Small plates': [
    ['Edamame', 'veg', 12, 'With sea salt'],
    ['Prawn tempura', 'nonVeg', 24],
    ['Tamagoyaki', 'egg', 13, 'A sweet rolled omelette'],
  ],
  Bowls: [
    ['Miso ramen', 'nonVeg', 26, 'Chicken broth and a soft egg'],
    ['Katsu curry', 'nonVeg', 25],
    ['Mushroom udon', 'veg', 22],
  ],
  'To finish': [
    ['Matcha cheesecake', 'egg', 14],
    ['Hojicha', 'veg', 7],
  ],
};

export const italian: Card = {
  Antipasti: [
    ['Burrata', 'veg', 26, 'With tomato and basil'],
    ['Bruschetta', 'veg', 16],
    ['Garlic prawns', 'nonVeg', 28],
  ],
  Pizza: [
    ['Margherita', 'veg', 25],
    ['Quattro formaggi', 'veg', 31],
    ['Diavola', 'nonVeg', 33, 'Spicy pork salami and chilli'],
  ],
  'Pasta and risotto': [
    ['Aglio olio', 'veg', 23],
    ['Mushroom risotto', 'veg', 27],
    ['Lamb ragù', 'nonVeg', 32, 'On fresh tagliatelle'],
  ],
  Dolci: [
    ['Tiramisu', 'egg', 17],
    ['Pistachio gelato', 'veg', 12],
  ],
};

export const hotel: Card = {
  Buffets: [
    ['Lunch buffet', 'nonVeg', 42, 'With veg and live counters'],
    ['Dinner buffet', 'nonVeg', 50, 'With veg and live counters'],
    ['Sunday brunch', 'nonVeg', 62],
  ],
  'À la carte': [
    ['Grilled fish', 'nonVeg', 26, 'With lemon and caper butter'],
    ['Lamb shank', 'nonVeg', 32],
    ['Truffle risotto', 'veg', 23],
    ['Paneer khurchan', 'veg', 19],
    ['Eggs Florentine', 'egg', 14],
  ],
  'To finish': [
    ['Dessert counter', 'egg', 15],
    ['Rasmalai', 'veg', 10],
    ['Darjeeling first flush', 'veg', 7],
  ],
};
