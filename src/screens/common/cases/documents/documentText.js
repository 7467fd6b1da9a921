export function getDocumentTitle(t, { kind, label, fileName }) {
  return kind === 'other' ? (label ?? fileName) : t(`documentKinds.${kind}`);
}

/** Returns the name of the person whom a document belongs to, if it has one. */
export const getHolderName = ({ kind, label }) =>
  kind === 'other' ? null : label;

/** Returns "Passport copy, Layla Mansour", which tells apart the controls of two holders. */
export const getDocumentName = (t, document) =>
  [getDocumentTitle(t, document), getHolderName(document)]
    .filter(Boolean)
    .join(', ');
