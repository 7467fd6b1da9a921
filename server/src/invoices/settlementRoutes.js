import { Router } from 'express';
import { requireClient } from '../auth/guards.js';
import { requireFound } from '../http/errors.js';
import { issueCreditNote, voidInvoice } from './creditNotes.js';
import { listInvoiceHistory } from './history.js';
import { recordManualPayment, reversePayment } from './payments.js';
import { findInvoice } from './queries.js';
import { recordRefund } from './refunds.js';
import { serializeInvoice } from './serialize.js';

const INVOICE_PATH = '/companies/:companyId/invoices/:invoiceId';

/** The routes that settle or correct a sent invoice. */
export function createSettlementRouter(dependencies) {
  const { pool } = dependencies;
  const handleCreate =
    createRecord =>
    async ({ company, params, body }, response) => {
      response
        .status(201)
        .json(
          await createRecord(dependencies, company.id, params.invoiceId, body),
        );
    };
  const router = Router();

  router.get(
    `${INVOICE_PATH}/history`,
    async ({ company, params }, response) => {
      const invoice = requireFound(
        await findInvoice(pool, company.id, params.invoiceId),
        'invoice',
      );
      response.json({ items: await listInvoiceHistory(pool, invoice) });
    },
  );

  router.post(
    `${INVOICE_PATH}/payments`,
    requireClient,
    handleCreate(recordManualPayment),
  );
  router.post(
    `${INVOICE_PATH}/credit-notes`,
    requireClient,
    handleCreate(issueCreditNote),
  );
  router.post(
    `${INVOICE_PATH}/refunds`,
    requireClient,
    handleCreate(recordRefund),
  );

  router.post(
    `${INVOICE_PATH}/payments/:paymentId/reverse`,
    requireClient,
    async ({ company, params }, response) => {
      response.json(
        await reversePayment(
          dependencies,
          company.id,
          params.invoiceId,
          params.paymentId,
        ),
      );
    },
  );

  router.post(
    `${INVOICE_PATH}/void`,
    requireClient,
    async ({ company, params, body }, response) => {
      const invoice = await voidInvoice(
        dependencies,
        company.id,
        params.invoiceId,
        body,
      );
      response.json(serializeInvoice(dependencies, invoice));
    },
  );

  return router;
}
