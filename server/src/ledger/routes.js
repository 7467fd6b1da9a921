import { Router } from 'express';
import { requireClient } from '../auth/guards.js';
import { sendStoredFile } from '../files/uploads.js';
import { requireFound } from '../http/errors.js';
import { findTransaction, listTransactions } from './queries.js';
import { attachReceipt, getReceiptFile, removeReceipt } from './receipts.js';
import {
  createTransaction,
  deleteTransaction,
  editTransaction,
} from './service.js';

const LIST_PATH = '/companies/:companyId/transactions';
const ITEM_PATH = `${LIST_PATH}/:transactionId`;
const RECEIPT_PATH = `${ITEM_PATH}/receipt`;

export function createLedgerRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();

  router.get(LIST_PATH, async ({ company, query }, response) => {
    response.json(await listTransactions(pool, company.id, query));
  });

  router.post(LIST_PATH, requireClient, async ({ company, body }, response) => {
    response
      .status(201)
      .json(await createTransaction(dependencies, company.id, body));
  });

  router.get(ITEM_PATH, async ({ company, params }, response) => {
    response.json(
      requireFound(
        await findTransaction(pool, company.id, params.transactionId),
        'transaction',
      ),
    );
  });

  router.put(
    ITEM_PATH,
    requireClient,
    async ({ company, params, body }, response) => {
      response.json(
        await editTransaction(
          dependencies,
          company.id,
          params.transactionId,
          body,
        ),
      );
    },
  );

  router.delete(
    ITEM_PATH,
    requireClient,
    async ({ company, params, query }, response) => {
      await deleteTransaction(
        dependencies,
        company.id,
        params.transactionId,
        query.version,
      );
      response.status(204).end();
    },
  );

  router.get(RECEIPT_PATH, async ({ company, params }, response) => {
    const file = await getReceiptFile(
      dependencies,
      company.id,
      params.transactionId,
    );
    await sendStoredFile(dependencies, response, file);
  });

  router.post(RECEIPT_PATH, requireClient, async (request, response) => {
    response.json(await attachReceipt(dependencies, request));
  });

  router.delete(
    RECEIPT_PATH,
    requireClient,
    async ({ company, params }, response) => {
      response.json(
        await removeReceipt(dependencies, company.id, params.transactionId),
      );
    },
  );

  return router;
}
