import { Router } from 'express';
import { requireClient } from '../../auth/guards.js';
import { requestInvoiceEmail } from './service.js';

export function createInvoiceEmailsRouter(dependencies) {
  const router = Router();

  router.post(
    '/companies/:companyId/invoices/:invoiceId/emails',
    requireClient,
    async ({ company, params, body }, response) => {
      const email = await requestInvoiceEmail(
        dependencies,
        company.id,
        params.invoiceId,
        body,
      );
      response.status(201).json(email);
    },
  );

  return router;
}
