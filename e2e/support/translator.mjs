import { readdirSync, readFileSync } from 'node:fs';
import i18next from 'i18next';

export async function createTranslator(language) {
  const i18n = i18next.createInstance();
  await i18n.init({
    lng: language,
    resources: {},
    interpolation: { escapeValue: false },
  });
  const directory = new URL(`../../src/i18n/${language}/`, import.meta.url);
  for (const fileName of readdirSync(directory)) {
    i18n.addResourceBundle(
      language,
      'translation',
      JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
      true,
    );
  }
  return i18n.getFixedT(language);
}
