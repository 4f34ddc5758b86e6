import editDistance from 'damerau-levenshtein';

import { type Term } from '../queries/search-text';

// In letters. The shorter a word, the more other words lie one slip from it.
const SHORTEST_WITH_A_SLIP = 3;
const SHORTEST_UNFINISHED_WITH_A_SLIP = 5;
const SHORTEST_UNMISTAKABLE = 6;
const SHORTEST_WITH_TWO_SLIPS = 7;

/** Letters added, dropped, changed or swapped with a neighbour. */
export const slipsBetween = (a: string, b: string): number => editDistance(a, b).steps;

function slipsTo(typed: string, known: string, isUnfinished: boolean): number {
  const starts = isUnfinished ? [0, 1].map((more) => known.slice(0, typed.length + more)) : [];
  const targets = [...new Set([known, ...starts])];
  return Math.min(
    ...targets
      .filter((target) => Math.abs(target.length - typed.length) <= 2)
      .map((target) => slipsBetween(typed, target)),
  );
}

function isKnown({ spelling, sound, lookalikes }: Term, isLast: boolean): boolean {
  return lookalikes.some(
    (known) => known.sound === sound || (isLast && known.spelling.startsWith(spelling)),
  );
}

/** With each letter in turn dropped, or swapped with the next. */
function respellingsOf(word: string): string[] {
  const letters = [...word];
  return letters.flatMap((letter, at) => {
    const [before, after] = [letters.slice(0, at).join(''), letters.slice(at + 2).join('')];
    const next = letters[at + 1] ?? '';
    return [before + next + after, before + next + letter + after];
  });
}

/** The sounds of the words that the diner may have meant instead. */
export function correctionsOf(term: Term, wordCount: number): string[] {
  const { length } = term.spelling;
  const isLast = term.last === wordCount;
  const isAlone = wordCount === 1;
  // Sector 15 is not Sector 18.
  if (length < SHORTEST_WITH_A_SLIP + Number(isAlone) || /\d/.test(term.spelling)) return [];
  // "Cake" isn't a slip for "cafe". Beside other words, those weed out such a guess.
  const isReal = isKnown(term, isLast);
  if (isReal && isAlone && length < SHORTEST_UNMISTAKABLE) return [];

  const needsAGuess = !isReal && term.first === term.last;
  const isUnfinished = needsAGuess && isLast && length >= SHORTEST_UNFINISHED_WITH_A_SLIP;
  const others = term.lookalikes.filter(({ sound }) => sound !== term.sound);
  const slips = others.map((known) =>
    Math.min(
      slipsTo(term.spelling, known.spelling, isUnfinished),
      term.sound.length > SHORTEST_WITH_A_SLIP ? slipsTo(term.sound, known.sound, isUnfinished) : 2,
    ),
  );
  const allowed = needsAGuess && length >= SHORTEST_WITH_TWO_SLIPS && !slips.includes(1) ? 2 : 1;
  const nearest = others.filter((_, index) => (slips[index] ?? Infinity) <= allowed);
  // Words run together, as in "burgerkign", are in no word list.
  if (allowed === 2 && !nearest.length && wordCount <= 2) return respellingsOf(term.sound);
  return nearest.map(({ sound }) => sound);
}
