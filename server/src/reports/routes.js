import { Router } from 'express';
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

  return router;
}
