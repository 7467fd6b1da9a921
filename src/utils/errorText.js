/** Returns the user's words for an error code, or for an error that has one. */
export function getErrorText(t, errorOrCode) {
  const code = typeof errorOrCode === 'string' ? errorOrCode : errorOrCode.code;
  return t([`errors.${code}`, 'errors.internal_error']);
}
