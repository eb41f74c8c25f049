import { LRUCache } from 'lru-cache';
import { anySpellingOf, plainForm, withShortRuns } from './spelling';
import {
  ALSO_NAMES,
  COMPOUNDED,
  ENDINGS,
  HEADS,
  INFLECTED,
  INNOCENT_WORDS,
  PLAIN,
  TAILS,
  UNMISTAKABLE,
} from './word-list';

const plural = '[sz$5]{0,4}';
// A doubled last letter, as in "shitty", is a stretched one.
const inflected = `${anySpellingOf(INFLECTED)}${anySpellingOf(ENDINGS)}?`;
const compound =
  `${anySpellingOf(HEADS)}?${anySpellingOf(COMPOUNDED)}${anySpellingOf(TAILS)}${plural}` +
  `|${anySpellingOf(HEADS)}${anySpellingOf(COMPOUNDED)}${anySpellingOf(ENDINGS)}?`;

const LISTED = [
  `^(?:${anySpellingOf(PLAIN)}${plural}|${inflected})$`,
  `^(?:${compound})$`,
  anySpellingOf(UNMISTAKABLE),
].map((source) => new RegExp(source));
const PROPER_NAME = new RegExp(
  `^(?:${ALSO_NAMES.map((name) => name.charAt(0).toUpperCase() + name.slice(1)).join('|')})s?$`,
);
/** Numbers, sums, amounts with a unit and road numbers: 455, 7*7, 45s, A55. */
const FIGURE = /^(?:(?=\D*\d)[^a-zA-Z]+|\d{2,}[a-z]{1,2}|[A-Z]\d+)$/;
const ASCII = /^[\0-\x7f]*$/;

function matchesList(word: string): boolean {
  const isAscii = ASCII.test(word);
  if (word.length < 3 || (isAscii && FIGURE.test(word))) return false;
  const plain = isAscii ? withShortRuns(word.toLowerCase()) : plainForm(word);
  if (!LISTED.some((pattern) => pattern.test(plain))) return false;
  return !INNOCENT_WORDS.has(plain) && !PROPER_NAME.test(word) && (isAscii || !FIGURE.test(plain));
}

/** People use the same few thousand words over and over, and the patterns are the costliest step of a send. */
const verdicts = new LRUCache<string, boolean>({ max: 5000, memoMethod: matchesList });
const LONGEST_REMEMBERED = 12;

/** Whether this one word, as typed, is a listed word in any of its forms. */
export const isListedWord = (word: string): boolean =>
  word.length <= LONGEST_REMEMBERED && !FIGURE.test(word) ? verdicts.memo(word) : matchesList(word);
