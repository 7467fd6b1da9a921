/** True when any of `texts` contains `search`, ignoring case. An empty search matches everything. */
export function containsText(texts, search) {
  return (
    !search ||
    texts.some(text => text?.toLowerCase().includes(search.toLowerCase()))
  );
}

export function getInitials(name) {
  const letters = (name.match(/[\p{L}\p{N}]+/gu) ?? []).map(
    word => [...word][0],
  );
  // Two Arabic initials would join into a word.
  return letters
    .slice(0, /[\u0600-\u06FF]/.test(name) ? 1 : 2)
    .join('')
    .toUpperCase();
}

/** Joins the present `parts`. The Arabic separator has a direction mark, so that a Latin name never captures the day of a following date. */
export const joinDetails = (t, parts) =>
  parts.filter(Boolean).join(t('cases.separator'));
