import { Router } from 'express';
import { requireClient } from '../auth/guards.js';
import { listTransactions } from './queries.js';
import { createTransaction } from './service.js';

const LIST_PATH = '/companies/:companyId/transactions';

export function createLedgerRouter(dependencies) {
  const router = Router();

  router.get(LIST_PATH, async ({ company, query }, response) => {
    response.json(await listTransactions(dependencies.pool, company.id, query));
  });

  router.post(LIST_PATH, requireClient, async ({ company, body }, response) => {
    response
      .status(201)
      .json(await createTransaction(dependencies, company.id, body));
  });

  return router;
}
