/** @typedef {import('./schema').components['schemas']['Case']} Case */
/** @typedef {import('./schema').components['schemas']['CompanyDocument']} CompanyDocument */

const CASE_ROUTE = '/companies/{companyId}/cases/{caseId}';
const LIST_ROUTE = '/companies/{companyId}/documents';
const ITEM_ROUTE = '/companies/{companyId}/documents/{documentId}';

export const getDocumentFilePath = (companyId, documentId) =>
  `/companies/${companyId}/documents/${documentId}/file`;

/** @returns {Promise<{ items: CompanyDocument[], nextCursor: string | null }>} */
export const listDocuments = (client, companyId, query) =>
  client.get(LIST_ROUTE, { path: { companyId }, query });

/** @returns {Promise<Case>} */
export const requestDocument = (client, companyId, { caseId, ...body }) =>
  client.post(`${CASE_ROUTE}/documents`, { path: { companyId, caseId }, body });

/** @returns {Promise<Case>} */
export const addCaseFile = (
  client,
  companyId,
  { caseId, file, onProgress, ...fields },
) =>
  client.upload(`${CASE_ROUTE}/files`, {
    path: { companyId, caseId },
    fields,
    file,
    onProgress,
  });

/** @returns {Promise<Case>} */
export const uploadDocumentFile = (
  client,
  companyId,
  { documentId, file, onProgress },
) =>
  client.upload(`${ITEM_ROUTE}/file`, {
    path: { companyId, documentId },
    file,
    onProgress,
  });

/** @returns {Promise<Case>} */
export const reuseDocumentFile = (client, companyId, { documentId, ...body }) =>
  client.post(`${ITEM_ROUTE}/reuse`, { path: { companyId, documentId }, body });

/** @returns {Promise<Case>} */
export const reviewDocument = (client, companyId, { documentId, ...body }) =>
  client.post(`${ITEM_ROUTE}/review`, {
    path: { companyId, documentId },
    body,
  });

/** @returns {Promise<Case>} */
export const withdrawDocument = (client, companyId, documentId) =>
  client.delete(ITEM_ROUTE, { path: { companyId, documentId } });
