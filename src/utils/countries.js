import { countries as arabicNames } from 'i18n-iso-countries/langs/ar.json';
import { countries as englishNames } from 'i18n-iso-countries/langs/en.json';

const NAMES_BY_LANGUAGE = { en: englishNames, ar: arabicNames };

/** Returns `{ value, label }` options keyed by ISO 3166 code. A country with several names shows its first. */
export function listCountryOptions(language) {
  const options = Object.entries(NAMES_BY_LANGUAGE[language]).map(
    ([value, names]) => ({ value, label: [names].flat()[0] }),
  );
  return options.sort((left, right) => left.label.localeCompare(right.label));
}
