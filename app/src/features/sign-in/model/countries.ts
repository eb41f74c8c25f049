import { getLocales } from 'expo-localization';
import { getCountries, getCountryCallingCode, isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { t } from '@/shared/i18n';
import { searchForm } from '@/shared/search-form';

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

/** Countries by name, calling code or two-letter code, in alphabetical order. */
export function searchCountries(search: string): Country[] {
  const wanted = searchForm(search).replace(/^(\+|00)/, '');
  return getCountries()
    .map(describeCountry)
    .filter(
      ({ code, name, dial }) =>
        searchForm(name).includes(wanted) || dial.startsWith(wanted) || searchForm(code) === wanted,
    )
    .sort((a, b) => a.name.localeCompare(b.name));
}
