import editDistance from 'damerau-levenshtein';

import { type Term } from '../../queries/search/text';

// In letters. The shorter a word, the more other words lie one slip from it.
const SHORTEST_WITH_A_SLIP = 3;
const SHORTEST_UNFINISHED_WITH_A_SLIP = 5;
const SHORTEST_SOUND_WITH_A_SLIP = 5;
const SHORTEST_UNMISTAKABLE = 6;
const SHORTEST_WITH_TWO_SLIPS = 7;

// As addresses shorten them, each with the sound of the full word.
const SHORT_FORMS = new Map([
  ['rd', 'road'],
  ['mkt', 'market'],
  ['ngr', 'nagar'],
  ['sec', 'sektor'],
  ['ext', 'extension'],
  ['extn', 'extension'],
]);

/** A slip is a letter added, dropped, changed or swapped with its neighbour. */
export function isWithin(slips: number, a: string, b: string): boolean {
  return Math.abs(a.length - b.length) <= slips && editDistance(a, b).steps <= slips;
}

type Parts = (known: string, typed: string) => string[];
const wholeOf: Parts = (known) => [known];
const startsOf: Parts = (known, { length }) =>
  known.length > length ? [known.slice(0, length), known.slice(0, length + 1)] : [];

/** Slips in the spelling if there are any, as slips in the sound reach much further. */
function soundsWithin(slips: number, term: Term, partsOf: Parts = wholeOf): string[] {
  const nearIn = (form: 'spelling' | 'sound'): string[] =>
    term.lookalikes
      .filter((known) =>
        partsOf(known[form], term[form]).some((part) => isWithin(slips, term[form], part)),
      )
      .map(({ sound }) => sound);
  const bySpelling = nearIn('spelling');
  return bySpelling.length || term.sound.length < SHORTEST_SOUND_WITH_A_SLIP
    ? bySpelling
    : nearIn('sound');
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

/** The sounds of the words that the diner may have meant instead, and may have been starting. */
export interface Guesses {
  corrections: string[];
  completions: string[];
}

export function guessesFor(term: Term, wordCount: number): Guesses {
  const inFull = SHORT_FORMS.get(term.spelling);
  if (inFull) return { corrections: [inFull], completions: [] };

  const { length } = term.spelling;
  const isLast = term.last === wordCount;
  const isReal = isKnown(term, isLast);
  // "Cake" isn't a slip for "cafe". Beside other words, those weed out such a guess.
  const shortestAlone = isReal ? SHORTEST_UNMISTAKABLE : SHORTEST_WITH_A_SLIP + 1;
  const isTooShort = length < (wordCount === 1 ? shortestAlone : SHORTEST_WITH_A_SLIP);
  // Nor is Sector 15 a slip for Sector 18.
  if (isTooShort || /\d/.test(term.spelling)) return { corrections: [], completions: [] };

  const corrections = soundsWithin(1, term);
  if (isReal || term.first !== term.last) return { corrections, completions: [] };
  if (length >= SHORTEST_WITH_TWO_SLIPS) {
    if (!corrections.length) corrections.push(...soundsWithin(2, term));
    // Words run together, as in "burgerkign", are in no word list.
    if (!corrections.length) corrections.push(...respellingsOf(term.sound));
  }
  const mayBeUnfinished = isLast && length >= SHORTEST_UNFINISHED_WITH_A_SLIP;
  return { corrections, completions: mayBeUnfinished ? soundsWithin(1, term, startsOf) : [] };
}
