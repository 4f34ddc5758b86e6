import { type Term, type TextMatch } from '../../queries/search/text';
import { type Guesses, guessesFor, isWithin } from './spelling';

const FILLERS = (
  'and around at best food for good in me near nearby nearest of place places restaurant ' +
  'restaurants restro the to top with da de di ka ke ki'
).split(' ');
const SHORTEST_SOUND_PREFIX = 3;
const LONGEST_LONE_FILLER = 5;
const SHORTEST_COUNTED_PREFIX = 4;
const USES_OF_A_COMMON_WORD = 700;

// These are the marks of `search_terms_of`, in the database.
const WHOLE_NAME = '=';
const NAME = ['+'];
const ANYWHERE = ['+', ''];
const SOUND = '~';
const INITIALS = '^';
const NOTHING = SOUND;

type GuessedTerm = Term & Guesses & { isLast: boolean };
/** One way to find a term in one kind of phrase, as tsquery operands. */
type Reading = (term: GuessedTerm, mark: string) => string[];

const prefixIf = (isPrefix: boolean): string => (isPrefix ? ':*' : '');

const spelt: Reading = ({ spelling }, mark) => [mark + spelling];
const begun: Reading = ({ spelling, isLast }, mark) => [mark + spelling + prefixIf(isLast)];
const abbreviated: Reading = ({ spelling }) =>
  /^[^aeiou]{2,4}$/.test(spelling) ? [INITIALS + spelling] : [];
const sounded: Reading = ({ sound }, mark) => [SOUND + mark + sound];
const corrected: Reading = ({ corrections }, mark) =>
  corrections.map((sound) => SOUND + mark + sound);
const looselyBegun: Reading = ({ sound, isLast, completions }, mark) => [
  SOUND + mark + sound + prefixIf(isLast && sound.length >= SHORTEST_SOUND_PREFIX),
  ...completions.map((completion) => SOUND + mark + completion),
];

type Tier = [marks: string[], ...readings: Reading[]];
const EXACT_TIERS: Tier[] = [
  [NAME, spelt],
  [NAME, begun],
  [ANYWHERE, begun, abbreviated],
];
const NEAR_TIERS: Tier[] = [
  [NAME, begun, sounded],
  [NAME, begun, sounded, corrected],
  [ANYWHERE, begun, abbreviated, sounded],
  [ANYWHERE, begun, abbreviated, sounded, corrected],
  [NAME, begun, looselyBegun, corrected],
];
const LOOSEST: Tier = [ANYWHERE, begun, abbreviated, looselyBegun, corrected];

function isFiller(spelling: string, isLast: boolean): boolean {
  return (
    FILLERS.some((filler) => (isLast ? filler.startsWith(spelling) : filler === spelling)) ||
    (spelling.startsWith('re') && isWithin(2, spelling, 'restaurant'))
  );
}

function isCommon({ spelling, sound, isLast, corrections, lookalikes }: GuessedTerm): boolean {
  if (isLast && spelling.length < SHORTEST_COUNTED_PREFIX) return true;
  const meant = lookalikes.filter(
    (known) => known.sound.startsWith(sound) || corrections.includes(known.sound),
  );
  return meant.reduce((total, { uses }) => total + uses, 0) >= USES_OF_A_COMMON_WORD;
}

const isHeard = ({ sound, lookalikes }: Term): boolean =>
  lookalikes.some((known) => known.sound === sound);

function isMisspelt({ spelling, sound, corrections, lookalikes }: GuessedTerm): boolean {
  return (
    !lookalikes.some((known) => known.spelling.startsWith(spelling)) &&
    lookalikes.some((known) => known.sound === sound || corrections.includes(known.sound))
  );
}

/** Turns what was typed into the tsqueries that find and rank restaurants. */
export function textMatchOf(typed: Term[]): TextMatch {
  const count = Math.max(0, ...typed.map(({ last }) => last));
  if (!count) return { required: NOTHING, ranks: [NOTHING], isBroad: false };
  const terms = typed.map((term) => ({
    ...term,
    isLast: term.last === count,
    ...guessesFor(term, count),
  }));
  const words = terms.filter(({ first, last }) => first === last);
  // Alone, "in" is on its way to "Indian".
  const needed = words.filter(
    ({ spelling, isLast }) =>
      (count === 1 && spelling.length <= LONGEST_LONE_FILLER) || !isFiller(spelling, isLast),
  );

  // A word is found by itself or joined to its neighbours: "mc donalds" finds McDonald's.
  function findAll(wanted: Term[], [marks, ...readings]: Tier): string {
    const waysToFind = ({ first: place }: Term): string[] =>
      terms
        .filter(({ first, last }) => first <= place && place <= last)
        .flatMap((term) => readings.flatMap((read) => marks.flatMap((mark) => read(term, mark))));
    return wanted.map((word) => `(${[...new Set(waysToFind(word))].join('|')})`).join('&');
  }
  const named = (wanted: Term[]): string =>
    WHOLE_NAME + wanted.map(({ spelling }) => spelling).join('');
  const exactly = (wanted: Term[]): string[] => [
    named(wanted),
    ...EXACT_TIERS.map((tier) => findAll(wanted, tier)),
  ];

  // "Restaurants near me" means all of them, after any that has those words in its name.
  if (!needed.length) {
    return {
      ranks: [named(words), findAll(words, [NAME, begun, sounded, corrected])],
      isBroad: true,
    };
  }
  // Hardly anything has a lone misspelt word as typed, so one rank does for all that have. And if
  // no word sounds like it, its sound needs no ranks apart from its corrections.
  const isSlip = count === 1 && words.every(isMisspelt);
  const onlyCorrected = isSlip && !words.some(isHeard);
  const nearTiers = NEAR_TIERS.filter((tier) => !onlyCorrected || tier.includes(corrected));
  const ranks = [
    ...(isSlip ? exactly(words).slice(-1) : [...exactly(words), ...exactly(needed)]),
    ...nearTiers.map((tier) => findAll(needed, tier)),
  ];
  const required = `${findAll(needed, LOOSEST)}|${named(needed)}`;
  return { required, ranks: [...new Set(ranks)], isBroad: needed.every(isCommon) };
}
