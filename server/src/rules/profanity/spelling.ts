import { remapCharactersTransformer, resolveConfusablesTransformer, resolveLeetSpeakTransformer } from 'obscenity';

/** Longer runs of one letter are cut to this, so that every pattern is bounded and matching takes linear time. */
const LONGEST_RUN = 4;
const LONG_RUN = new RegExp(`(.)\\1{${LONGEST_RUN},}`, 'g');
const UNSEEN = /[\p{M}\p{Default_Ignorable_Code_Point}\p{Cf}]/gu;
const NOT_ASCII = /[^\0-\x7f]/gu;
const LATIN_OR_SYMBOL = /[\p{Script=Latin}\p{So}]/u;

const confusables = resolveConfusablesTransformer();
/** Small capitals and Cyrillic letters that obscenity lacks, or reads as another letter than they resemble. */
const moreLookAlikes = remapCharactersTransformer({ f: 'ꜰ', i: 'ɪІ', n: 'ɴ', u: 'ᴜ' });
const leetSpeak = resolveLeetSpeakTransformer();

const through = ({ transform }: typeof confusables, character: string): string =>
  String.fromCodePoint(transform(character.codePointAt(0) ?? 0) ?? 0);

/** Stand-ins that obscenity lacks, or gives to one letter only. An asterisk stands for any vowel. */
const MORE_STAND_INS: Record<string, string> = { a: '*', b: '8', e: '*', g: '9', i: '*', l: '1|', o: '*', u: '*v' };

const standInsFor = (letter: string): string =>
  [...'01345679@$!|'].filter((sign) => through(leetSpeak, sign) === letter).join('') + (MORE_STAND_INS[letter] ?? '');

const spellingsOf = (word: string): string =>
  word.replace(/(.)\1*/g, (run, letter: string) => `[${letter}${standInsFor(letter)}]{${run.length},${LONGEST_RUN}}`);

/** A pattern for any of these words, stretched or with digits and signs for letters, once `plainForm` has read it. */
export const anySpellingOf = (words: string[]): string => `(?:${words.map(spellingsOf).join('|')})`;

export const withoutUnseen = (text: string): string => text.replace(UNSEEN, '');

export const withShortRuns = (word: string): string =>
  word.length > LONGEST_RUN ? word.replace(LONG_RUN, '$1'.repeat(LONGEST_RUN)) : word;

/** A word in lower case, without accents or invisible characters, and with look-alikes read as Latin letters. */
export function plainForm(word: string): string {
  const bare = withoutUnseen(word.normalize('NFKD'));
  // A word wholly in another script is that language's own, however it looks.
  if (!LATIN_OR_SYMBOL.test(bare)) return '';
  return withShortRuns(
    bare.replace(NOT_ASCII, (character) => through(confusables, through(moreLookAlikes, character))).toLowerCase(),
  );
}
