import { buildValues, queryRow, queryRows, sql } from '../database/query.js';

/**
 * Returns a credit note with its lines. `subtotalBefore`, `vatTotalBefore` and `totalBefore` are
 * the invoiced value that remained before it.
 */
export function findCreditNote(database, companyId, creditNoteId) {
  return queryRow(
    database,
    sql`
    SELECT id, company_id, invoice_id, number, date, reason, subtotal, vat_total, total,
      subtotal_before, vat_total_before, total_before, created_at,
      (SELECT json_agg(json_build_object(
          'invoiceLineId', invoice_line_id, 'description', description, 'vatRate', vat_rate,
          'lineNet', credited.line_net::text, 'lineVat', credited.line_vat::text
        ) ORDER BY line_index)
        FROM credit_note_lines AS credited JOIN invoice_lines ON invoice_lines.id = invoice_line_id
        WHERE credit_note_id = credit_notes.id) AS lines
    FROM credit_notes WHERE company_id = ${companyId} AND id = ${creditNoteId}`,
  );
}

export function listCreditNotes(database, invoiceId) {
  return queryRows(
    database,
    sql`
    SELECT id, number, date, reason, total, created_at FROM credit_notes
    WHERE invoice_id = ${invoiceId} ORDER BY total_before DESC`,
  );
}

export async function insertCreditNote(client, { lines, ...creditNote }) {
  await queryRow(
    client,
    sql`INSERT INTO credit_notes ${buildValues(creditNote)}`,
  );
  await queryRow(
    client,
    sql`
    INSERT INTO credit_note_lines (credit_note_id, invoice_line_id, line_net, line_vat)
    SELECT ${creditNote.id}, line.* FROM json_to_recordset(${JSON.stringify(lines)})
      AS line ("invoiceLineId" uuid, "lineNet" numeric, "lineVat" numeric)`,
  );
}
