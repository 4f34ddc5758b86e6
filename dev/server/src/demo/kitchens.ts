import { type TIMETABLES } from './timetables';

interface KitchenTraits {
  cuisines: string[];
  /** Each restaurant adds one of these. */
  sidelines: string[];
  /** The least and the most for two, in rupees. */
  cost: [number, number];
  timetables: (keyof typeof TIMETABLES)[];
}

export const KITCHENS = {
  curry: {
    cuisines: ['North Indian'],
    sidelines: ['Mughlai', 'Punjabi', 'Kebab'],
    cost: [1000, 2200],
    timetables: ['allDay', 'lunchAndDinner'],
  },
  tandoor: {
    cuisines: ['Mughlai', 'Kebab'],
    sidelines: ['North Indian', 'Awadhi', 'Rolls'],
    cost: [900, 2600],
    timetables: ['noonTillLate', 'lunchAndDinner'],
  },
  biryani: {
    cuisines: ['Biryani'],
    sidelines: ['Mughlai', 'Kebab', 'North Indian'],
    cost: [600, 1400],
    timetables: ['allDay', 'noonTillLate'],
  },
  thali: {
    cuisines: ['Thali'],
    sidelines: ['Gujarati', 'Rajasthani'],
    cost: [600, 1400],
    timetables: ['lunchAndDinner', 'closedMondays'],
  },
  tiffin: {
    cuisines: ['South Indian'],
    sidelines: ['Udupi', 'Beverages'],
    cost: [300, 600],
    timetables: ['fromBreakfast'],
  },
  coastal: {
    cuisines: ['Seafood'],
    sidelines: ['Mangalorean', 'Goan', 'Kerala'],
    cost: [1100, 2400],
    timetables: ['lunchAndDinner'],
  },
  chaat: {
    cuisines: ['Street Food', 'Chaat'],
    sidelines: ['Mithai', 'Fast Food'],
    cost: [250, 500],
    timetables: ['allDay'],
  },
  chinese: {
    cuisines: ['Chinese'],
    sidelines: ['Asian', 'Momos', 'Thai'],
    cost: [800, 2200],
    timetables: ['allDay', 'lunchAndDinner'],
  },
  japanese: {
    cuisines: ['Japanese', 'Sushi'],
    sidelines: ['Asian', 'Korean'],
    cost: [2000, 3800],
    timetables: ['closedMondays', 'lunchAndDinner'],
  },
  italian: {
    cuisines: ['Italian', 'Pizza'],
    sidelines: ['Pasta', 'Continental', 'Desserts'],
    cost: [1300, 2800],
    timetables: ['allDay', 'closedMondays'],
  },
  cafe: {
    cuisines: ['Cafe'],
    sidelines: ['Continental', 'Bakery', 'Healthy Food'],
    cost: [500, 1100],
    timetables: ['fromBreakfast', 'daytime'],
  },
  desserts: {
    cuisines: ['Desserts', 'Bakery'],
    sidelines: ['Cafe', 'Ice Cream'],
    cost: [400, 800],
    timetables: ['allDay', 'daytime'],
  },
  burgers: {
    cuisines: ['Burger', 'American'],
    sidelines: ['Fast Food', 'Mexican'],
    cost: [600, 1200],
    timetables: ['allDay', 'noonTillLate'],
  },
  bar: {
    cuisines: ['Finger Food'],
    sidelines: ['Continental', 'Modern Indian', 'Mediterranean'],
    cost: [1800, 3200],
    timetables: ['evenings'],
  },
  hotel: {
    cuisines: ['Continental', 'North Indian'],
    sidelines: ['Asian', 'Mediterranean'],
    cost: [4000, 6500],
    timetables: ['roundTheClock', 'lunchAndDinner'],
  },
} satisfies Record<string, KitchenTraits>;

export type Kitchen = keyof typeof KITCHENS;
