/** `code` is a key of the `errors` strings. */
export const createFileError = (code, message) =>
  Object.assign(new Error(message), { code });
