import { concertAtHome, quizAtHome } from '../pictures/posters/at-home';
import { chefsTable, cooking, nightMarket, pottery } from '../pictures/posters/pastimes';
import { type Show } from './show';

export const PASTIMES: Show[] = [
  {
    titles: ['Dum Biryani from Scratch', 'The Biryani Masterclass'],
    category: 'workshop',
    hosted: true,
    description:
      'Grind the masala, layer the rice and seal your own handi with chef Rukhsana Baig, then sit down to eat it.\n\nThree hours. Aprons and ingredients are provided, for a vegetarian handi too.',
    poster: cooking,
    hall: 'The Masala Dabba Studio',
    starts: [3, '11:00'],
    tiers: [['Cooking station', 1800, 12, 9]],
  },
  {
    titles: ['The Big Filmi Food Quiz'],
    category: 'online',
    description:
      'Six rounds on food, films and the songs about both. Play alone, or as a team around one screen.',
    poster: quizAtHome,
    starts: [3, '21:00'],
    tiers: [['One screen', 0, 300]],
  },
  {
    titles: ['Raat Bazaar', 'The Lantern Street Mela'],
    category: 'other',
    trending: true,
    description:
      'Sixty stalls of street food, pottery and prints, with buskers and a giant wheel. Entry is free with a ticket, and pets are welcome.',
    poster: nightMarket,
    hall: 'Gulmohar Grounds',
    starts: [5, '18:00'],
    tiers: [
      ['Entry', 0, 2000],
      ['Entry and six tastings', 450, 300],
    ],
  },
  {
    titles: ['Your First Pot', 'A Morning at the Wheel'],
    category: 'workshop',
    description:
      'Learn to centre, pull and trim at a wheel of your own. We glaze and fire your two best pieces, to collect in a fortnight.\n\nWear clothes that can get muddy.',
    poster: pottery,
    hall: 'Geeli Mitti Studio',
    starts: [7, '10:30'],
    tiers: [['Wheel', 1500, 8, 8]],
  },
  {
    titles: ["The Chef's Table: Lost Royal Recipes"],
    category: 'other',
    hosted: true,
    memberOnly: true,
    description:
      'Nine courses from the notebooks of palace cooks, each served with its story by the chef. Tell your host of any allergies when you arrive.',
    poster: chefsTable,
    hall: 'Panna Mahal',
    starts: [2, '20:00'],
    tiers: [
      ['Dinner', 4500, 18],
      ['Dinner with wines', 6500, 10],
    ],
  },
  {
    titles: ['Ghazals from My Living Room'],
    category: 'online',
    description:
      'Sahar Lakhani sings old favourites and takes your requests, live from her home. One ticket covers everyone on your sofa.',
    poster: concertAtHome,
    starts: [10, '21:00'],
    tiers: [['Live stream', 199, 1000]],
  },
];
