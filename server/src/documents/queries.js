import {
  buildAssignments,
  buildValues,
  empty,
  queryRow,
  queryRows,
  sql,
} from '../database/query.js';
import { buildPage, isIntegerKey, parseCursor } from '../http/pagination.js';

/** Leaves out `file_key`, which never reaches a client. */
const DOCUMENT_COLUMNS = sql`
  documents.id, case_id, kind, label, is_output, status, note, file_name, mime, size_bytes, uploaded_at`;

export function findDocument(database, companyId, documentId) {
  return queryRow(
    database,
    sql`SELECT ${DOCUMENT_COLUMNS}, file_key FROM documents WHERE company_id = ${companyId} AND id = ${documentId}`,
  );
}

export function listCaseDocuments(database, caseId) {
  return queryRows(
    database,
    sql`SELECT ${DOCUMENT_COLUMNS} FROM documents WHERE case_id = ${caseId} ORDER BY sequence_number`,
  );
}

/** Lists documents with a file that is not rejected, newest first. A reused file appears once per status. */
export async function listCompanyFiles(
  database,
  companyId,
  { status, kind, limit, cursor },
) {
  const sortKey = parseCursor(cursor, [isIntegerKey]);
  const rows = await queryRows(
    database,
    sql`
    SELECT ${DOCUMENT_COLUMNS}, cases.type AS case_type, cases.number AS case_number,
      (SELECT full_name FROM people WHERE people.id = cases.person_id) AS person_name,
      ARRAY[sequence_number::text] AS sort_key
    FROM documents JOIN cases ON cases.id = case_id
    WHERE documents.company_id = ${companyId} AND file_key IS NOT NULL AND status <> 'rejected'
      AND NOT EXISTS (
        SELECT FROM documents AS earlier
        WHERE earlier.file_key = documents.file_key AND earlier.status = documents.status
          AND earlier.kind = documents.kind AND earlier.sequence_number < documents.sequence_number
      )
      ${status ? sql`AND status = ${status}` : empty}
      ${kind ? sql`AND kind = ${kind}` : empty}
      ${sortKey ? sql`AND sequence_number < ${sortKey[0]}::bigint` : empty}
    ORDER BY sequence_number DESC
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

export async function insertDocument(client, document) {
  await queryRow(client, sql`INSERT INTO documents ${buildValues(document)}`);
}

export async function updateDocument(client, documentId, changes) {
  await queryRow(
    client,
    sql`UPDATE documents SET ${buildAssignments(changes)} WHERE id = ${documentId}`,
  );
}

export async function deleteDocument(client, documentId) {
  await queryRow(client, sql`DELETE FROM documents WHERE id = ${documentId}`);
}

export async function isFileReferenced(database, fileKey) {
  return Boolean(
    await queryRow(
      database,
      sql`SELECT id FROM documents WHERE file_key = ${fileKey} LIMIT 1`,
    ),
  );
}
