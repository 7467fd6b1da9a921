// Hermes has no Intl.PluralRules, without which Arabic plurals are silently wrong.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { isolateLatinText } from '../utils/bidi';
import { STRING_BUNDLES } from './bundles';

export async function createI18n(language) {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {},
    interpolation: {
      escape: value => (i18n.dir() === 'rtl' ? isolateLatinText(value) : value),
    },
  });
  for (const bundle of STRING_BUNDLES) {
    for (const [bundleLanguage, strings] of Object.entries(bundle)) {
      i18n.addResourceBundle(bundleLanguage, 'translation', strings, true);
    }
  }
  await i18n.changeLanguage(language);
  return i18n;
}
