import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hasListedWord, maskListedWords } from '../src/rules/profanity';
import { isListedWord } from '../src/rules/profanity/listed-word';
import { isSurelyClean } from '../src/rules/profanity/sieve';
import { COMPOUNDED, ENDINGS, HEADS, INFLECTED, PLAIN, TAILS, UNMISTAKABLE } from '../src/rules/profanity/word-list';

const SEEDED = { seed: 28, numRuns: 500 };
const stars = (text) => '*'.repeat([...text].length);

describe('a listed word is masked whole', () => {
  test.each([
    ['as it is', ['fuck', 'shit', 'ass', 'cunt', 'bitch', 'dick', 'wank', 'bollocks']],
    ['inflected', ['fucking', 'shitty', 'bitches', 'asses', 'wankers', 'pissed', 'bastards']],
    ['in a compound', ['motherfucker', 'bullshit', 'dumbasses', 'shitstorm', 'dickhead', 'clusterfuck']],
    ['in any case', ['FUCK', 'ShIt', 'Asshole']],
    ['with digits and signs for letters', ['sh1t', 'a55hole', 'b!tch', 'a$$', '@$$', '$hit', 's1ut', 'f*ck', 'fvck']],
    ['in look-alike forms', ['ｆｕｃｋ', '𝐟𝐮𝐜𝐤', 'ѕhit', 'fuсk', 'fück', 'ⓢⓗⓘⓣ', '🅵🆄🅲🅺', 'ꜰᴜᴄᴋ', 'SHІT']],
    ['stretched', ['fuuuuuuuuuck', 'shiiiit', 'asssssss', 'bitchhhh']],
    ['spelled out', ['f u c k', 's.h.i.t', 'c-u-n-t']],
  ])('%s', (_kind, words) => {
    for (const word of words) {
      expect(maskListedWords(`oh, ${word}! Really?`)).toEqual({ text: `oh, ${stars(word)}! Really?`, filtered: true });
    }
  });

  test.each([
    ['hey!shit', 'hey!****'],
    ['sh1t99', '****99'],
    ['shit4brains', '****4brains'],
    ['well\u200bshit', 'well\u200b****'],
    ['你好shit', '你好****'],
    ['big_ass_room', 'big_***_room'],
  ])('and alone when it touches another word: %s', (text, masked) => {
    expect(maskListedWords(text).text).toBe(masked);
  });
});

test('invisible characters hide nothing, while the joiners in emoji and other scripts stay', () => {
  expect(maskListedWords('👨‍👩‍👧 fu\u200dck می\u200cخواهم').text).toBe('👨‍👩‍👧 **** می\u200cخواهم');
});

test.each([
  'Scunthorpe market',
  'Hancock_7',
  'classic cocktails',
  'Penistone Clitheroe Lightwater Cockermouth Cockfosters Shitterton Essex Sussex Middlesex Arsenal Wankdorf',
  'Fukuoka Fukushima Phuket Assam Assisi Cumbria Titicaca Montenegro Nigeria Niger Bitche Pissouri Slutsk',
  'Dickens Dickinson Cummings Cummins Babcock Hitchcock Cockburn Matsushita Yamashita Wankel Dikshit Kuntz',
  'assess assassin bass passes annals analysis canal therapist grapes rapped cumin title titter Shiite shiitake',
  'cockpit peacock cocky spicy pussycat sniggered niggardly cuckoo Uranus retardant',
  'Rio Negro, Dyke Road, Hooker Valley, Moby Dick, magna cum laude, a Maine coon and two blue tits',
  "who're you? the pen is mine, it's hit or miss",
  'take the A55 for 45s, room 455, $455 or 717, meet @455, 7*7',
  'Twatt in Orkney, Shatt al-Arab, an annus mirabilis',
  'сок и сироп, 今天天气很好, שלום',
])('innocent words, surnames and places pass: %s', (text) => {
  expect(maskListedWords(text)).toEqual({ text, filtered: false });
  expect(hasListedWord(text)).toBe(false);
});

test('a name is also read across underscores, digits and capitals', () => {
  for (const name of ['big_shit', 'shit99', '99sh1t', 'MyShitRoom', 'bigASS', 'xXfuckXx', 'BIGAssRoom', 'a55_hat']) {
    expect(hasListedWord(name), name).toBe(true);
  }
  for (const name of ['ClassAct', 'bassMan77', 'McCumber', 'Cassandra_1'])
    expect(hasListedWord(name), name).toBe(false);
});

describe('for any text', () => {
  const cleanWords = fc.array(fc.constantFrom('meet', 'at', 'the', 'class', 'Scunthorpe', '🎉', 'привет', '12:30'));
  const disguises = [
    (letter) => letter,
    (letter) => letter.toUpperCase(),
    (letter) => letter.repeat(6),
    (letter) => String.fromCodePoint(letter.codePointAt(0) + 0xfee0),
    (letter) => `${letter}\u0301`,
  ];
  const disguised = fc
    .tuple(
      fc.constantFrom('fuck', 'shit', 'asshole', 'bitches', 'wanker', 'cunt'),
      fc.array(fc.constantFrom(...disguises), { minLength: 7, maxLength: 7 }),
      fc.constantFrom('', '\u200b', '\u200d', '\u00ad', '\u2060', '\ufe0f'),
    )
    .map(([word, ways, gap]) => [...word].map((letter, index) => ways[index](letter)).join(gap));

  test('mixed disguises are masked and the words around them are not', () => {
    fc.assert(
      fc.property(cleanWords, disguised, cleanWords, (before, word, after) => {
        const { text } = maskListedWords([...before, word, ...after].join(' '));
        expect(text.replace(/\*+/, '*')).toBe([...before, '*', ...after].join(' '));
      }),
      SEEDED,
    );
  });

  test('it changes only when flagged, never grows and stays well formed', () => {
    const piece = fc.oneof(fc.string({ unit: 'binary', maxLength: 4 }), fc.string({ maxLength: 3 }), disguised);
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const typed = pieces.join('');
        const { text, filtered } = maskListedWords(typed);
        expect(text !== typed).toBe(filtered);
        expect([...text].length).toBeLessThanOrEqual([...typed].length);
        expect(text.isWellFormed()).toBe(true);
      }),
      SEEDED,
    );
  });

  test('the quick first pass never clears a listed word', () => {
    const root = fc.constantFrom(...PLAIN, ...INFLECTED, ...COMPOUNDED, ...UNMISTAKABLE);
    const before = fc.oneof(fc.constant(''), fc.constantFrom(...HEADS));
    const after = fc.oneof(fc.constant(''), fc.constantFrom(...TAILS, ...ENDINGS));
    fc.assert(
      fc.property(before, root, after, fc.nat(8), (head, middle, tail, stretchAt) => {
        const word = [...(head + middle + tail)].map((letter, at) => letter.repeat(at === stretchAt ? 3 : 1)).join('');
        fc.pre(isListedWord(word));
        expect(isSurelyClean(word)).toBe(false);
      }),
      SEEDED,
    );
  });
});
