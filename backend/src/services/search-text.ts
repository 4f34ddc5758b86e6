import { type Term, type TextMatch } from '../queries/search-text';
import { correctionsOf, slipsBetween } from './search-spelling';

const FILLERS = (
  'and around at best food for good in me near nearby nearest of place places restaurant ' +
  'restaurants restro the to top with'
).split(' ');
const SHORTEST_SOUND_PREFIX = 3;
const LONGEST_LONE_FILLER = 5;

/** The ways to find a term, as tsquery operands. See `search_terms_of` for the marks and weights. */
type Reading = (term: Term) => string[];
const WHOLE_NAME = 'A';
const NAME = 'AB';
const ANYWHERE = '';
const NOTHING = '~';

function isFiller({ spelling }: Term, isLast: boolean): boolean {
  return (
    FILLERS.some((filler) => filler === spelling) ||
    (isLast && FILLERS.some((filler) => filler.startsWith(spelling))) ||
    (spelling.startsWith('re') && slipsBetween(spelling, 'restaurant') <= 2)
  );
}

const operand = (lexeme: string, flags: string): string => (flags ? `${lexeme}:${flags}` : lexeme);

/** Turns what was typed into the tsqueries that find and rank restaurants. */
export function textMatchOf(terms: Term[]): TextMatch {
  if (!terms.length) return { required: NOTHING, ranks: [NOTHING] };
  const words = terms.filter(({ first, last }) => first === last);
  const isLast = (term: Term): boolean => term.last === words.length;
  // Alone, "in" is on its way to "Indian".
  const needed = words.filter(
    (word) =>
      (words.length === 1 && word.spelling.length <= LONGEST_LONE_FILLER) ||
      !isFiller(word, isLast(word)),
  );
  const corrections = new Map(terms.map((term) => [term, correctionsOf(term, words.length)]));

  const spelt =
    (where: string): Reading =>
    ({ spelling }) => [operand(spelling, where)];
  const begun =
    (where: string): Reading =>
    (term) =>
      spelt(isLast(term) ? `*${where}` : where)(term);
  const sounded =
    (where: string): Reading =>
    (term) => {
      const isPrefix = isLast(term) && term.sound.length >= SHORTEST_SOUND_PREFIX;
      const mayBeInitials = term.first === term.last && /^[^aeiou]{2,4}$/.test(term.spelling);
      return [
        ...begun(where)(term),
        operand(`~${term.sound}`, isPrefix ? `*${where}` : where),
        ...(mayBeInitials && where === ANYWHERE ? [`^${term.spelling}`] : []),
      ];
    };
  const corrected =
    (where: string): Reading =>
    (term) => [
      ...sounded(where)(term),
      ...(corrections.get(term) ?? []).map((sound) => operand(`~${sound}`, where)),
    ];

  // A word is found by itself or joined to its neighbours: "mc donalds" finds McDonald's.
  function findAll(wanted: Term[], reading: Reading): string {
    const anyOf = ({ first: place }: Term): Set<string> =>
      new Set(terms.filter(({ first, last }) => first <= place && place <= last).flatMap(reading));
    return wanted.map((word) => `(${[...anyOf(word)].join('|')})`).join('&');
  }
  const named = (wanted: Term[]): string =>
    wanted.length ? operand(wanted.map(({ spelling }) => spelling).join(''), WHOLE_NAME) : '';

  const ranks = [words, needed].flatMap((wanted) => [
    named(wanted),
    ...[spelt(NAME), begun(NAME), begun(ANYWHERE)].map((reading) => findAll(wanted, reading)),
  ]);
  for (const reading of [sounded(NAME), corrected(NAME), sounded(ANYWHERE)]) {
    ranks.push(findAll(needed, reading));
  }
  return {
    required: findAll(needed, corrected(ANYWHERE)),
    ranks: [...new Set(ranks)].filter(Boolean),
  };
}
