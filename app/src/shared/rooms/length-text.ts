import { t } from '../i18n';

/** An exact length, such as a room's range: "200 m", "1.25 km". */
export function lengthText(metres: number): string {
  const whole = Math.round(metres);
  return whole < 1000 ? t('rooms.metres', { value: whole }) : t('rooms.kilometres', { value: whole / 1000 });
}

/** No fix is better than a few metres, so a distance claims no more than that. */
function rounded(metres: number): number {
  const step = metres < 995 ? 10 : metres < 9950 ? 100 : 1000;
  // By way of whole metres, as the server sends them, so that a row and a preview never disagree.
  return Math.round(Math.round(metres) / step) * step;
}

/** From you to a room's centre: "Here", "120 m", "1.4 km". */
export const distanceText = (metres: number): string =>
  rounded(metres) === 0 ? t('rooms.here') : lengthText(rounded(metres));

/** The same as a phrase: "Right here", "120 m away". */
export const spokenDistance = (metres: number): string =>
  rounded(metres) === 0 ? t('rooms.rightHere') : t('rooms.away', { length: distanceText(metres) });
