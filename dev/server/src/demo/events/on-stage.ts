import { danceFloor, jazz, ragas, rooftopGig } from '../pictures/posters/music';
import { comedyCellar, headliner, kathak, theatre } from '../pictures/posters/stage';
import { type Show } from './show';

export const TONIGHTS_SHOW: Show = {
  titles: ['Cutting Chai Comedy Night', 'Five Comics and a Stool', 'Stuck in Traffic: Stand-up'],
  category: 'comedy',
  trending: true,
  description:
    'Five comics, fifteen minutes each, and one surprise guest trying out new jokes. In English and Hindi.\n\nDoors open half an hour early. For ages 16 and over.',
  poster: comedyCellar,
  hall: 'The Brick Cellar',
  starts: [0, '20:30'],
  tiers: [
    ['General', 499, 80],
    ['Front table', 899, 16],
  ],
};

export const ON_STAGE: Show[] = [
  TONIGHTS_SHOW,
  {
    titles: ['Ragas by Moonlight', 'A Baithak for Sitar and Tabla'],
    category: 'music',
    hosted: true,
    trending: true,
    description:
      'Ira Vaishampayan on sitar and Yusuf Mirajkar on tabla play the ragas of the night in a lamplit courtyard.\n\nTwo hours, with kahwa and small plates in the interval.',
    poster: ragas,
    hall: 'Chandni Courtyard',
    starts: [1, '19:30'],
    tiers: [
      ['Chairs', 799, 140],
      ['Floor cushions', 1299, 40],
      ['Beside the stage', 2499, 8, 8],
    ],
  },
  {
    titles: ['Chakkar: An Evening of Kathak', 'A Hundred Bells'],
    category: 'performance',
    trending: true,
    description:
      'Nayantara Sohoni and her company dance the coming of the monsoon, with live sarangi, tabla and voice.\n\nNinety minutes with no interval. Children over five are welcome.',
    poster: kathak,
    hall: 'Neelkamal Rangmanch',
    starts: [2, '19:00'],
    tiers: [
      ['Balcony', 400, 120],
      ['Stalls', 900, 220],
    ],
  },
  {
    titles: ['Sundowner with Paper Kite Radio', 'Songs from the Terrace'],
    category: 'music',
    hosted: true,
    description:
      'Three songwriters play unplugged as the sun goes down behind the city. The grill and the bar stay open until eleven.',
    poster: rooftopGig,
    hall: 'Ninth Floor Chhat',
    starts: [4, '17:30'],
    tiers: [
      ['Standing', 599, 150],
      ['Seat at a table', 1499, 24],
    ],
  },
  {
    titles: ['Rohan Talpade: Beta, Settle Down', 'Mehr Ahluwalia: Forwarded Many Times'],
    category: 'comedy',
    trending: true,
    description:
      'A new hour about weddings, landlords and the family group chat, on tour for the first time.\n\nMostly in English. For ages 16 and over, and no recording, please.',
    poster: headliner,
    hall: 'Marigold Auditorium',
    starts: [6, '20:00'],
    tiers: [
      ['Silver', 799, 400],
      ['Gold', 1499, 180],
      ['Front row', 2999, 12, 10],
    ],
  },
  {
    titles: ['The Tenant in 4B', 'Two Weddings and a Will'],
    category: 'performance',
    description:
      'A housing society meets to settle one small matter, and forty years of secrets come out. A comedy in two acts by the Third Bell Players.\n\nIn English and Hindi. Two hours, with an interval.',
    poster: theatre,
    hall: 'The Old Mill Playhouse',
    starts: [8, '18:30'],
    tiers: [
      ['Balcony', 350, 90],
      ['Stalls', 750, 160],
    ],
  },
  {
    titles: ['After Hours with the Blue Tram Quartet'],
    category: 'music',
    memberOnly: true,
    description:
      'Swing, bossa nova and the film songs of the fifties, in a room of forty seats. A welcome drink comes with each ticket.',
    poster: jazz,
    hall: 'The Indigo Room',
    starts: [9, '21:00'],
    tiers: [['Lounge', 1200, 40]],
  },
  {
    titles: ['Disco Deewane: All Vinyl', 'Side B: A Retro Dance Night'],
    category: 'music',
    description:
      'Four hours of filmi disco and funk, played from the original records. For ages 21 and over, so bring an ID.',
    poster: danceFloor,
    hall: 'Godown 12',
    starts: [12, '21:30'],
    tiers: [
      ['Early entry', 499, 100],
      ['Any time', 999, 300],
    ],
  },
];
