import { Router } from 'express';
import { requireFound } from '../../http/errors.js';
import { findInvoice } from '../queries.js';
import { getCreditNotePdf, getInvoicePdf, renderDraftPdf } from './service.js';

const INVOICE_PATH = '/companies/:companyId/invoices/:invoiceId';

export function sendPdf(response, { fileName, bytes }) {
  response.attachment(fileName).send(bytes);
}

export function createInvoicePdfRouter(dependencies) {
  const { pool } = dependencies;
  const requireInvoice = async ({ company, params }) =>
    requireFound(
      await findInvoice(pool, company.id, params.invoiceId),
      'invoice',
    );
  const router = Router();

  router.get(`${INVOICE_PATH}/pdf`, async (request, response) => {
    const invoice = await requireInvoice(request);
    const pdf =
      invoice.settlementStatus === 'draft'
        ? await renderDraftPdf(dependencies, request.company, invoice)
        : await getInvoicePdf(dependencies, invoice);
    sendPdf(response, pdf);
  });

  router.get(
    `${INVOICE_PATH}/credit-notes/:creditNoteId/pdf`,
    async (request, response) => {
      const invoice = await requireInvoice(request);
      sendPdf(
        response,
        await getCreditNotePdf(
          dependencies,
          invoice,
          request.params.creditNoteId,
        ),
      );
    },
  );

  return router;
}
