import { Router } from 'express';
import { listAccountEntries } from './accountEntries.js';
import { getInvoiceAging, listUnpaidInvoices } from './aging.js';
import { getCashFlow } from './cashFlow.js';
import { getCashPosition } from './cashPosition.js';
import { getBalanceSheet, getProfitAndLoss } from './service.js';

const REPORTS_PATH = '/companies/:companyId/reports';

export function createReportsRouter(dependencies) {
  const router = Router();

  router.get(
    `${REPORTS_PATH}/profit-and-loss`,
    async ({ company, query }, response) => {
      response.json(await getProfitAndLoss(dependencies, company.id, query));
    },
  );

  router.get(
    `${REPORTS_PATH}/balance-sheet`,
    async ({ company, query }, response) => {
      response.json(
        await getBalanceSheet(dependencies, company.id, query.asOfDate),
      );
    },
  );

  router.get(
    `${REPORTS_PATH}/cash-flow`,
    async ({ company, query }, response) => {
      response.json(await getCashFlow(dependencies, company.id, query));
    },
  );

  router.get(
    `${REPORTS_PATH}/entries`,
    async ({ company, query }, response) => {
      response.json(await listAccountEntries(dependencies, company.id, query));
    },
  );

  router.get(`${REPORTS_PATH}/invoice-aging`, async ({ company }, response) => {
    response.json(await getInvoiceAging(dependencies, company.id));
  });

  router.get(
    `${REPORTS_PATH}/unpaid-invoices`,
    async ({ company, query }, response) => {
      response.json(await listUnpaidInvoices(dependencies, company.id, query));
    },
  );

  router.get(`${REPORTS_PATH}/cash-position`, async ({ company }, response) => {
    response.json(await getCashPosition(dependencies, company));
  });

  return router;
}
