import { cleanToken } from '@hereabouts/contract';

/** Accents on Latin, Greek and Cyrillic letters, and the optional vowels of Hebrew and Arabic. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u05b0-\u05c7\u064b-\u065f]/g;
const UNDECOMPOSED: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Text as a search compares it. Hangul stays decomposed, so that a syllable still being typed matches. */
export const searchForm = (text: string): string =>
  cleanToken(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .replace(/['‘’]/g, '')
    .replace(/\p{Pd}/gu, ' ')
    .replace(/[ßæœøłđıς]/g, (letter) => UNDECOMPOSED[letter] ?? letter);
