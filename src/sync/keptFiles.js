/** Deletes the receipts that were copied into the app's directory for `entries`. A failure stops nothing. */
export function removeKeptFiles(files, entries) {
  const keptFiles = entries
    .map(({ record }) => record.receiptFile)
    .filter(Boolean);
  return Promise.allSettled(keptFiles.map(file => files.remove(file)));
}
