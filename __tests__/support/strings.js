import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');

export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns the text of every file with `extension` under `directory`, which is relative to the repository. */
export function readFiles(directory, extension) {
  const path = join(ROOT_DIRECTORY, directory);
  return readdirSync(path, { recursive: true })
    .filter(name => name.endsWith(extension))
    .map(name => readFileSync(join(path, name), 'utf8'));
}

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** Returns `[key, text]` for every string of `language` in `sourceDirectory`/i18n. */
export const listStrings = (sourceDirectory, language) =>
  readFiles(`${sourceDirectory}/i18n/${language}`, '.json').flatMap(text =>
    flattenStrings(JSON.parse(text)),
  );

export const listKeys = (sourceDirectory, language) =>
  listStrings(sourceDirectory, language).map(([key]) => key);

/** Returns the sorted keys without their plural suffixes. */
export const listBaseKeys = (sourceDirectory, language) =>
  [
    ...new Set(
      listKeys(sourceDirectory, language).map(key =>
        key.replace(PLURAL_SUFFIX, ''),
      ),
    ),
  ].sort();
