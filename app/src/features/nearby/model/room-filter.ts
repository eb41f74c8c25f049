import { cleanToken, type Room } from '@hereabouts/contract';

const CHIP_TESTS = {
  noPassword: (room: Room) => !room.hasPassword,
  guests: (room: Room) => room.guestsAllowed,
  joined: (room: Room) => room.myRole !== null,
};

export type FilterChip = keyof typeof CHIP_TESTS;
export const FILTER_CHIPS = Object.keys(CHIP_TESTS) as FilterChip[];

export type RoomFilter = { text: string; chips: readonly FilterChip[] };

/** Accents on Latin, Greek and Cyrillic letters, and the optional vowels of Hebrew and Arabic. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u05b0-\u05c7\u064b-\u065f]/g;
const UNDECOMPOSED: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Hangul stays decomposed, so that a syllable still being typed matches. */
const fold = (text: string): string =>
  cleanToken(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .replace(/['‘’]/g, '')
    .replace(/\p{Pd}/gu, ' ')
    .replace(/[ßæœøłđıς]/g, (letter) => UNDECOMPOSED[letter] ?? letter);

const wordsOf = (text: string) => fold(text).split(' ').filter(Boolean);

export const isFiltering = ({ text, chips }: RoomFilter): boolean => chips.length > 0 || wordsOf(text).length > 0;

/** The rooms that pass every chip and have every typed word, in any order, in their name or venue. */
export function filterRooms<Listed extends Room>(rooms: readonly Listed[], { text, chips }: RoomFilter): Listed[] {
  const words = wordsOf(text);
  const hasWords = (room: Room) => {
    const label = fold(`${room.name} ${room.venue ?? ''}`);
    return words.every((word) => label.includes(word));
  };
  return rooms.filter((room) => chips.every((chip) => CHIP_TESTS[chip](room)) && (!words.length || hasWords(room)));
}
