import * as glyphs from '@mdi/js';

/** The figures that achievements are measured by. None ever goes down, and only actions that earn points count. */
export type Tally = {
  roomsCreated: number;
  messagesSent: number;
  roomsExplored: number;
  cities: number;
  points: number;
  bestWeek: number;
  activeDays: number;
  bestStreak: number;
};
export type RuleKind = keyof Tally;

export type AchievementRule = {
  id: string;
  name: string;
  description: string;
  kind: RuleKind;
  threshold: number;
  /** Its place within its kind, from 0. */
  tier: number;
  /** An SVG path on a 24-point square. */
  glyph: string;
};

/** How far a room's centre must be from every city counted before to count as another. */
export const CITY_APART_KM = 50;

const count = (amount: number, thing: string): string =>
  amount === 1 ? `your first ${thing}` : `${amount.toLocaleString('en')} ${thing}s`;

const CRITERIA: Record<RuleKind, (threshold: number) => string> = {
  roomsCreated: (n) => `Create ${count(n, 'room')}.${n > 1 ? ' Rooms count when they earn points.' : ''}`,
  messagesSent: (n) =>
    `Send ${count(n, 'message')} as a member.${n > 1 ? ' Messages count when they earn points.' : ''}`,
  roomsExplored: (n) => `Join ${count(n, 'room')} made by someone else, as a member.`,
  cities: (n) =>
    `Join rooms in ${n} distinct cities. A room is in a new city when it is ${CITY_APART_KM} km or more from all those counted before.`,
  points: (n) => `Earn ${count(n, 'point')} in all.`,
  bestWeek: (n) => `Earn ${count(n, 'point')} in one week, Monday to Sunday (UTC).`,
  activeDays: (n) => `Earn points on ${n} different days (UTC).`,
  bestStreak: (n) => `Earn points on ${n} days in a row (UTC).`,
};

// An id is stored with each award, so it stays even if the name changes.
const TIERS: Record<RuleKind, [id: string, name: string, threshold: number, glyph: string][]> = {
  roomsCreated: [
    ['first-room', 'First Room', 1, glyphs.mdiDoorOpen],
    ['host', 'Host', 5, glyphs.mdiHomeHeart],
    ['organiser', 'Organiser', 15, glyphs.mdiTent],
    ['architect', 'Architect', 40, glyphs.mdiBank],
    ['town-planner', 'Town Planner', 100, glyphs.mdiCastle],
  ],
  messagesSent: [
    ['icebreaker', 'Icebreaker', 1, glyphs.mdiHandWave],
    ['small-talk', 'Small Talk', 25, glyphs.mdiChatProcessing],
    ['chatterbox', 'Chatterbox', 100, glyphs.mdiForum],
    ['storyteller', 'Storyteller', 400, glyphs.mdiBookOpenPageVariant],
    ['town-crier', 'Town Crier', 1000, glyphs.mdiBullhorn],
  ],
  roomsExplored: [
    ['first-steps', 'First Steps', 1, glyphs.mdiShoePrint],
    ['wanderer', 'Wanderer', 5, glyphs.mdiHiking],
    ['scout', 'Scout', 15, glyphs.mdiBinoculars],
    ['pathfinder', 'Pathfinder', 40, glyphs.mdiCompass],
    ['cartographer', 'Cartographer', 100, glyphs.mdiMap],
  ],
  cities: [
    ['day-tripper', 'Day Tripper', 2, glyphs.mdiBus],
    ['weekender', 'Weekender', 3, glyphs.mdiBagSuitcase],
    ['jet-setter', 'Jet Setter', 5, glyphs.mdiAirplane],
    ['globetrotter', 'Globetrotter', 10, glyphs.mdiEarth],
    ['voyager', 'Voyager', 25, glyphs.mdiSailBoat],
  ],
  points: [
    ['rising-star', 'Rising Star', 50, glyphs.mdiStar],
    ['high-scorer', 'High Scorer', 250, glyphs.mdiMedal],
    ['big-name', 'Big Name', 1000, glyphs.mdiTrophy],
    ['local-legend', 'Local Legend', 2500, glyphs.mdiCrown],
  ],
  bestWeek: [
    ['good-week', 'Good Week', 100, glyphs.mdiTrendingUp],
    ['full-speed', 'Full Speed', 250, glyphs.mdiSpeedometer],
    ['whirlwind', 'Whirlwind', 500, glyphs.mdiWeatherTornado],
    ['lift-off', 'Lift-off', 1000, glyphs.mdiRocketLaunch],
  ],
  activeDays: [
    ['familiar-face', 'Familiar Face', 5, glyphs.mdiEmoticonHappy],
    ['regular', 'Regular', 15, glyphs.mdiCoffee],
    ['neighbour', 'Neighbour', 40, glyphs.mdiSofa],
    ['deep-roots', 'Deep Roots', 100, glyphs.mdiTree],
  ],
  bestStreak: [
    ['spark', 'Spark', 3, glyphs.mdiLightningBolt],
    ['on-fire', 'On Fire', 7, glyphs.mdiFire],
    ['torchbearer', 'Torchbearer', 14, glyphs.mdiTorch],
    ['midnight-sun', 'Midnight Sun', 30, glyphs.mdiWhiteBalanceSunny],
  ],
};

export const ACHIEVEMENTS: readonly AchievementRule[] = (Object.keys(TIERS) as RuleKind[]).flatMap((kind) =>
  TIERS[kind].map(([id, name, threshold, glyph], tier) => {
    return { id, name, description: CRITERIA[kind](threshold), kind, threshold, tier, glyph };
  }),
);

export const ACHIEVEMENTS_BY_ID = new Map(ACHIEVEMENTS.map((rule) => [rule.id, rule]));

export const achievementsReached = (tally: Tally): AchievementRule[] =>
  ACHIEVEMENTS.filter(({ kind, threshold }) => tally[kind] >= threshold);
