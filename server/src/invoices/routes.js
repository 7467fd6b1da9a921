import { Router } from 'express';
import { requireClient } from '../auth/guards.js';
import { requireFound } from '../http/errors.js';
import { createDraft, deleteDraft, editDraft } from './drafts.js';
import {
  findInvoice,
  getUnpaidTotals,
  listInvoices,
  listLineSuggestions,
} from './queries.js';
import { sendInvoice } from './send.js';
import { serializeInvoice } from './serialize.js';

const LIST_PATH = '/companies/:companyId/invoices';
const ITEM_PATH = `${LIST_PATH}/:invoiceId`;

export function createInvoicesRouter(dependencies) {
  const { pool, clock } = dependencies;
  const serialize = invoice => serializeInvoice(dependencies, invoice);
  const router = Router();

  router.get(
    '/companies/:companyId/unpaid-totals',
    async ({ company }, response) => {
      response.json(
        await getUnpaidTotals(pool, company.id, clock.getCurrentDate()),
      );
    },
  );

  router.get(
    '/companies/:companyId/line-suggestions',
    async ({ company }, response) => {
      response.json({ items: await listLineSuggestions(pool, company.id) });
    },
  );

  router.get(LIST_PATH, async ({ company, query }, response) => {
    const page = await listInvoices(
      pool,
      company.id,
      query,
      clock.getCurrentDate(),
    );
    response.json({ ...page, items: page.items.map(serialize) });
  });

  router.post(LIST_PATH, requireClient, async ({ company, body }, response) => {
    response
      .status(201)
      .json(serialize(await createDraft(dependencies, company.id, body)));
  });

  router.get(ITEM_PATH, async ({ company, params }, response) => {
    response.json(
      serialize(
        requireFound(
          await findInvoice(pool, company.id, params.invoiceId),
          'invoice',
        ),
      ),
    );
  });

  router.put(
    ITEM_PATH,
    requireClient,
    async ({ company, params, body }, response) => {
      response.json(
        serialize(
          await editDraft(dependencies, company.id, params.invoiceId, body),
        ),
      );
    },
  );

  router.delete(
    ITEM_PATH,
    requireClient,
    async ({ company, params, query }, response) => {
      await deleteDraft(
        dependencies,
        company.id,
        params.invoiceId,
        query.version,
      );
      response.status(204).end();
    },
  );

  router.post(
    `${ITEM_PATH}/send`,
    requireClient,
    async ({ company, params, query }, response) => {
      response.json(
        serialize(
          await sendInvoice(
            dependencies,
            company.id,
            params.invoiceId,
            query.version,
          ),
        ),
      );
    },
  );

  return router;
}
