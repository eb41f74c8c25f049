import { COMPOUNDED, INFLECTED, PLAIN, UNMISTAKABLE } from './word-list';

const BITS = 5;
const ONE_LETTER = (1 << BITS) - 1;
const TRIGRAMS = 1 << (3 * BITS);
const [U, V] = [21, 22];

/** 1 to 26 for an ASCII letter of either case, with v read as u. 0 for anything else. */
function letterAt(word: string, index: number): number {
  const letter = (word.charCodeAt(index) | 0x20) - 0x60;
  if (letter < 1 || letter > 26) return 0;
  return letter === V ? U : letter;
}

/** The last three letters read, where a run of one letter counts once. */
const advance = (trigram: number, letter: number): number =>
  letter === (trigram & ONE_LETTER) ? trigram : ((trigram << BITS) | letter) % TRIGRAMS;

const endsARoot = new Uint8Array(TRIGRAMS);
for (const root of [...UNMISTAKABLE, ...INFLECTED, ...COMPOUNDED, ...PLAIN]) {
  const trigram = [...root].reduce((read, letter) => advance(read, letterAt(letter, 0)), 0);
  // A root of two different letters may follow any letter.
  const step = trigram >> (2 * BITS) === 0 ? 1 << (2 * BITS) : TRIGRAMS;
  for (let entry = trigram; entry < TRIGRAMS; entry += step) endsARoot[entry] = 1;
}

/** Clears most everyday words in one pass over their letters, so that few reach the patterns. */
export function isSurelyClean(word: string): boolean {
  let trigram = 0;
  for (let index = 0; index < word.length; index++) {
    const letter = letterAt(word, index);
    if (letter === 0) return false;
    trigram = advance(trigram, letter);
    if (endsARoot[trigram]) return false;
  }
  return true;
}
