export const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;
export const MAX_FILES_PER_CASE = 30;

export const PDF_MIME = 'application/pdf';

const EXTENSIONS_BY_MIME = {
  [PDF_MIME]: ['pdf'],
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
};
const MAX_FILE_NAME_LENGTH = 200;

export function listAllowedMimes({ imagesOnly } = {}) {
  return Object.keys(EXTENSIONS_BY_MIME).filter(
    mime => !imagesOnly || mime !== PDF_MIME,
  );
}

/** Returns the code of the rule that a file breaks, or null. */
export function getUploadErrorCode({ mime, sizeBytes }, options) {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    return 'file_too_large';
  }
  if (sizeBytes === 0) {
    return 'file_empty';
  }
  return listAllowedMimes(options).includes(mime)
    ? null
    : 'file_type_not_allowed';
}

/**
 * Returns `name` without control characters or excess length, and with an extension that matches
 * `mime`, so that a download opens as what it is.
 */
export function normalizeFileName(name, mime) {
  const cleanName = name.replace(/\p{Cc}/gu, '').trim();
  const extensions = EXTENSIONS_BY_MIME[mime];
  const [, stem, extension] = cleanName.match(/^(.*)\.(\w+)$/s) ?? [];
  const hasExtension = extensions.includes(extension?.toLowerCase());
  const shortStem = [...(hasExtension ? stem : cleanName)]
    .slice(0, MAX_FILE_NAME_LENGTH)
    .join('');
  return `${shortStem || 'file'}.${hasExtension ? extension : extensions[0]}`;
}
