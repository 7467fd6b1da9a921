import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from '@marsa/domain/auth';
import i18next from 'i18next';

// Templates escape values; escaping here too would double it.
await i18next.init({
  fallbackLng: 'en',
  resources: {},
  interpolation: { escapeValue: false },
});

for (const language of LANGUAGES) {
  const directory = new URL(`${language}/`, import.meta.url);
  for (const fileName of readdirSync(directory)) {
    const strings = JSON.parse(
      readFileSync(new URL(fileName, directory), 'utf8'),
    );
    i18next.addResourceBundle(language, 'translation', strings, true);
  }
}

/** Returns the `t` function of e-mails, documents and pages in `language`. */
export const getTranslator = language => i18next.getFixedT(language);

export const getDirection = language => i18next.dir(language);
