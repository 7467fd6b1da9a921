import { changeCase, requireOpenCase } from '../cases/detail.js';
import { requireFound } from '../http/errors.js';
import { findDocument, isFileReferenced } from './queries.js';

export async function requireDocument(database, companyId, documentId) {
  return requireFound(
    await findDocument(database, companyId, documentId),
    'document',
  );
}

/** A failure leaves an orphaned file, which must not fail the request that has already committed. */
export async function deleteUnreferencedFile(
  { pool, fileStore, logger },
  fileKey,
) {
  try {
    if (fileKey && !(await isFileReferenced(pool, fileKey))) {
      await fileStore.delete(fileKey);
    }
  } catch (error) {
    logger.warn({ error, fileKey }, 'Deleting an unreferenced file failed');
  }
}

/**
 * Like changeCase, for a document of an open case: the callback also receives `document`.
 * Deletes the document's previous file once no document refers to it.
 */
export async function changeDocument(
  dependencies,
  { companyId, documentId, user },
  callback,
) {
  const { caseId } = await requireDocument(
    dependencies.pool,
    companyId,
    documentId,
  );
  let previousFileKey;
  const caseDetail = await changeCase(
    dependencies,
    { companyId, caseId, user },
    async context => {
      const document = await requireDocument(
        context.client,
        companyId,
        documentId,
      );
      requireOpenCase(context.serviceCase);
      previousFileKey = document.fileKey;
      await callback({ ...context, document });
    },
  );
  await deleteUnreferencedFile(dependencies, previousFileKey);
  return caseDetail;
}
