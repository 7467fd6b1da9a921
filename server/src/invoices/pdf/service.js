import { isTaxInvoice } from '@marsa/domain/invoices';
import { findLogo } from '../../companies/logo/queries.js';
import { createNotFoundError } from '../../http/errors.js';
import { isUuidKey } from '../../http/pagination.js';
import { findCreditNote } from '../creditNoteQueries.js';
import { getPayUrl } from '../serialize.js';
import { buildSupplier } from '../supplier.js';
import { buildCreditNoteContent, buildInvoiceContent } from './content.js';
import { findStoredPdf, insertStoredPdf } from './queries.js';
import { renderPdf } from './render.js';

/** A logo that cannot be read or decoded is left out, so that it never holds back a document. */
async function renderWithLogo({ pool, fileStore, logger }, content, logoId) {
  const logo = logoId && (await findLogo(pool, logoId));
  if (logo) {
    try {
      return await renderPdf(content, await fileStore.read(logo.fileKey));
    } catch (error) {
      logger.warn({ error, logoId }, 'Rendering the PDF without its logo');
    }
  }
  return renderPdf(content);
}

/** Renders a document at its first use and stores it, so that every copy has the same bytes. */
async function getStoredPdf(dependencies, invoice, content) {
  const { pool, fileStore } = dependencies;
  const { number } = content;
  if (!(await findStoredPdf(pool, invoice.id, number))) {
    const fileKey = await fileStore.save(
      await renderWithLogo(dependencies, content, invoice.supplier.logoId),
    );
    const storedPdf = { invoiceId: invoice.id, number, fileKey };
    if (!(await insertStoredPdf(pool, storedPdf))) {
      await fileStore.delete(fileKey);
    }
  }
  const { fileKey } = await findStoredPdf(pool, invoice.id, number);
  return { fileName: `${number}.pdf`, bytes: await fileStore.read(fileKey) };
}

/** @returns {Promise<{ fileName: string, bytes: Buffer }>} */
export function getInvoicePdf(dependencies, invoice) {
  const payUrl = getPayUrl(dependencies.config, invoice.payToken);
  return getStoredPdf(
    dependencies,
    invoice,
    buildInvoiceContent(invoice, payUrl),
  );
}

/** Throws a 404 when the credit note belongs to another invoice. */
export async function getCreditNotePdf(dependencies, invoice, creditNoteId) {
  const creditNote =
    isUuidKey(creditNoteId) &&
    (await findCreditNote(dependencies.pool, invoice.companyId, creditNoteId));
  if (creditNote?.invoiceId !== invoice.id) {
    throw createNotFoundError('credit note');
  }
  return getStoredPdf(
    dependencies,
    invoice,
    buildCreditNoteContent(invoice, creditNote),
  );
}

/** Renders a draft with the company's current details. The result is not stored. */
export async function renderDraftPdf(dependencies, company, draft) {
  const isTaxDocument = isTaxInvoice(company, draft);
  const content = buildInvoiceContent({
    ...draft,
    isTaxInvoice: isTaxDocument,
    supplier: buildSupplier(company, isTaxDocument),
  });
  return {
    fileName: `${content.number}.pdf`,
    bytes: await renderWithLogo(dependencies, content, company.logoId),
  };
}
