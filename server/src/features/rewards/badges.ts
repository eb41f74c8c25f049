import { drawBadge } from './badge-art';
import { ACHIEVEMENTS } from './catalogue';

export const badgeUrlOf = (id: string, locked = false): string => `/badges/${id}${locked ? '.locked' : ''}.svg`;

/** Every badge's SVG, by its path. */
export const BADGES = new Map(
  ACHIEVEMENTS.flatMap((rule) => [false, true].map((locked) => [badgeUrlOf(rule.id, locked), drawBadge(rule, locked)])),
);
