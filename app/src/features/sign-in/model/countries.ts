import { cleanToken } from '@hereabouts/contract';
import { getLocales } from 'expo-localization';
import { getCountries, getCountryCallingCode, isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { t } from '@/shared/i18n';

export type Country = { code: CountryCode; name: string; dial: string };

export const describeCountry = (code: CountryCode): Country => ({
  code,
  name: t(`countries.${code}`),
  dial: getCountryCallingCode(code),
});

/** The first of the device's regions that has phone numbers. A region can also be a continent, such as 419. */
export const deviceCountry = (): CountryCode =>
  getLocales()
    .map(({ regionCode }) => regionCode ?? '')
    .find((region) => isSupportedCountry(region)) ?? 'US';

const fold = (text: string) => cleanToken(text).normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** Countries by name, calling code or two-letter code, in alphabetical order. */
export function searchCountries(search: string): Country[] {
  const wanted = fold(search).replace(/^(\+|00)/, '');
  return getCountries()
    .map(describeCountry)
    .filter(({ code, name, dial }) => fold(name).includes(wanted) || dial.startsWith(wanted) || fold(code) === wanted)
    .sort((a, b) => a.name.localeCompare(b.name));
}
