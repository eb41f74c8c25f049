import { englishDataset } from 'obscenity';

const words = (list: string): string[] => list.trim().split(/\s+/);

/** No innocent word holds these, bar the few in INNOCENT_WORDS, so they condemn any word that they are part of. */
export const UNMISTAKABLE = words(`
  fuck phuck bitch nigger nigga faggot asshole arsehole asswipe shithead shithole bullshit dickhead cocksuck blowjob
  handjob masturbat masterbat ejaculat cumshot gangbang deepthroat
`);

/** These take any of ENDINGS. */
export const INFLECTED = words(`
  shit shite cunt twat wank piss slut whore whor bollock bastard fck fuk fcuk jizz porn biatch btch douchebag
`);
export const ENDINGS = words('s z es ed er ers ing in y ie ies ier iest ily iness ish less');

/** These take any of HEADS before them and any of TAILS after. */
export const COMPOUNDED = words('shit ass arse cunt twat dick slut whore fuk fck wank piss');
export const HEADS = words(`
  ape bad bat big bull chicken crap cum dip dog dumb fat half hard holy horse jack kick kiss lame lazy man mother
  punk smart stupid ugly wise
`);
export const TAILS = words(`
  ass bag ball brain breath clown eater face faced fest hat head hole house kisser licker list load lord off post
  poster posting show stain stick storm sucker tard wad waffle weed wipe wit
`);

/** These are also surnames and parts of place names, so they pass when written as one: Rio Negro, Dyke Road. */
export const ALSO_NAMES = words('dyke negro hooker felch coon cumming semen');

/** In obscenity's list, but everyday words or abbreviations far more often than abuse. */
const LEFT_OUT = new Set(words('abo scat sex'));

const libraryWords = englishDataset
  .build()
  .blacklistedTerms.flatMap(({ id }) => {
    const match = { termId: id, startIndex: 0, endIndex: 0, matchLength: 0 };
    return englishDataset.getPayloadWithPhraseMetadata(match).phraseMetadata?.originalWord.replace(' ', '') ?? [];
  })
  .filter((word) => !LEFT_OUT.has(word));

/** These take only a plural: obscenity's English words, and forms that no rule above derives. */
export const PLAIN = [
  ...new Set(libraryWords),
  ...ALSO_NAMES,
  ...words(`
    arsed assed asses anuses boobies cockhead dicked fagot faggy gook halfassed orgies paki penises porno
    pornhub pussies raghead raped raping rapist retarded shat spic titty titties towelhead trannies wetback
  `),
];

/** Words that the rules above would catch. */
export const INNOCENT_WORDS = new Set(
  words(`
  annal annals annus assess bitche bitchfield fagg niggard niggardliness niggardly niggards rappe rapped rapping shatt
  shiite shiites snigger sniggered sniggering sniggers titz twatt wankie
`),
);

export const INNOCENT_PHRASES = [
  'blue tit',
  'coal tit',
  'great tit',
  'chink in',
  'chink of',
  'cock inn',
  'cock tavern',
  'cum laude',
  'chorlton cum hardy',
  'dick van dyke',
  'maine coon',
  'moby dick',
  'oilseed rape',
  'pussy cat',
  'pussy willow',
  'spic and span',
  'spotted dick',
];
