import { type Dice, inTurn } from '../dice';

interface Mood {
  /** DISH and OTHER stand for two things on the menu. */
  food: string[];
  service: string[];
  verdict: string[];
}

const DELIGHTED: Mood = {
  food: [
    'The DISH is the best I have had in this city.',
    'Came for the DISH and left talking about the OTHER.',
    'Took my parents, who are hard to please, and they asked for the DISH twice.',
    'Third visit this year and the DISH has not slipped once.',
    'Order the DISH, and do not agree to share it.',
    'The table went quiet when the DISH arrived. The OTHER was just as good.',
    'A friend kept going on about the DISH, and she was right.',
    'Birthday outing for six, and everyone fought over the last of the DISH.',
    'Our server talked us into the DISH and I am so glad he did.',
  ],
  service: [
    'Our table was ready the minute we walked in.',
    'The staff were warm and never rushed us.',
    'They took real care over a nut allergy.',
    'Full house, yet nothing took more than ten minutes.',
    'Lovely room, and quiet enough to talk.',
    'They found a high chair before we could ask.',
    'Generous portions too.',
  ],
  verdict: [
    'Already planning the next visit.',
    'Worth every rupee.',
    'Worth the traffic.',
    'Book ahead on weekends.',
  ],
};

const PLEASED: Mood = {
  food: [
    'Really good DISH, and the OTHER was not far behind.',
    'Loved the DISH. The OTHER was fine, if a little small.',
    'A dependable place for the DISH.',
    'Went with the office team and the DISH was the clear favourite.',
    'The DISH alone justifies the trip.',
    'Everything tasted fresh, the DISH most of all.',
    'Get the DISH, and the OTHER if you have room.',
  ],
  service: [
    'Service slowed once the room filled up.',
    'Parking is a headache, so take an auto.',
    'It gets loud, but in a cheerful way.',
    'Friendly staff, though the tables are close together.',
    'A short wait even with a booking.',
  ],
  verdict: ['Would go again.', 'Fair prices for the area.', 'Good for a family meal.'],
};

const LUKEWARM: Mood = {
  food: [
    'The DISH was good but the OTHER was forgettable.',
    'Decent DISH, though not what the hype promised.',
    'The DISH used to be better.',
    'Nothing wrong with the DISH, nothing special either.',
    'Tasty DISH, but a small portion for the price.',
  ],
  service: [
    'We had to ask for water three times.',
    'Our order came in bits and pieces.',
    'The music made it hard to talk.',
  ],
  verdict: ['Fine if you are nearby.', 'Might try it again on a weekday.'],
};

const LET_DOWN: Mood = {
  food: [
    'The DISH tasted as if it had been made the day before.',
    'They had run out of the DISH, and the OTHER was a poor second.',
    'Forty minutes for the DISH, and it was not worth the wait.',
  ],
  service: ['Nobody came to check on us.', 'The bill had an item we never ordered.'],
  verdict: ['I hope it was just an off day.', 'Expected better at this price.'],
};

/** Sentences are taken by `turn`, so that neighbouring reviews don't sound alike. */
export function wordsFor(stars: number, dishes: string[], turn: number, dice: Dice): string {
  const mood = inTurn([LET_DOWN, LET_DOWN, LUKEWARM, PLEASED, DELIGHTED], stars - 1);
  const dish = dice.between(0, dishes.length - 1);
  return [
    inTurn(mood.food, turn)
      .replace('DISH', inTurn(dishes, dish))
      .replace('OTHER', inTurn(dishes, dish + 1)),
    dice.chance(80) && inTurn(mood.service, turn),
    dice.chance(50) && inTurn(mood.verdict, turn),
  ]
    .filter(Boolean)
    .join(' ');
}
