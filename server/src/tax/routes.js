import { Router } from 'express';
import { requireClient } from '../auth/guards.js';
import { runWithCompanyLock } from '../companies/lock.js';
import { listPeriodEntries } from './entries.js';
import {
  markFiledElsewhere,
  recordDisclosure,
  setCorporateTaxInputs,
  unmarkFiledElsewhere,
} from './filing.js';
import { deletePayment, recordPayment } from './payments.js';
import { loadReadScope, loadWriteScope } from './periods.js';
import { getSummary, listPeriods } from './summary.js';
import {
  getVatThresholdProgress,
  listTurnoverEntries,
} from './vatThreshold.js';

const LIST_PATH = '/companies/:companyId/tax-periods';
const ITEM_PATH = `${LIST_PATH}/:taxPeriodId`;

export function createTaxRouter(dependencies) {
  const { pool, clock } = dependencies;
  const router = Router();

  /** Runs `write(scope, body, params)` under the company lock and responds with the period's new summary. */
  const createWriteHandler =
    write =>
    async ({ company, params, body }, response) => {
      const summary = await runWithCompanyLock(
        pool,
        company.id,
        async (client, lockedCompany) => {
          const loadScope = () =>
            loadWriteScope(
              client,
              lockedCompany,
              params.taxPeriodId,
              clock.getCurrentDate(),
            );
          await write(await loadScope(), body, params);
          return getSummary(await loadScope());
        },
      );
      response.json(summary);
    };

  router.get(
    '/companies/:companyId/vat-threshold',
    async ({ company }, response) => {
      response.json(await getVatThresholdProgress(dependencies, company.id));
    },
  );

  router.get(
    '/companies/:companyId/vat-threshold/entries',
    async ({ company, query }, response) => {
      response.json(await listTurnoverEntries(dependencies, company.id, query));
    },
  );

  router.get(LIST_PATH, async ({ company }, response) => {
    response.json(await listPeriods(dependencies, company));
  });

  router.get(`${ITEM_PATH}/summary`, async ({ company, params }, response) => {
    response.json(
      await getSummary(
        await loadReadScope(dependencies, company, params.taxPeriodId),
      ),
    );
  });

  router.get(
    `${ITEM_PATH}/entries`,
    async ({ company, params, query }, response) => {
      response.json(
        await listPeriodEntries(
          await loadReadScope(dependencies, company, params.taxPeriodId),
          query,
        ),
      );
    },
  );

  router.put(
    `${ITEM_PATH}/inputs`,
    requireClient,
    createWriteHandler(setCorporateTaxInputs),
  );
  router.put(
    `${ITEM_PATH}/filed-elsewhere`,
    requireClient,
    createWriteHandler(markFiledElsewhere),
  );
  router.delete(
    `${ITEM_PATH}/filed-elsewhere`,
    requireClient,
    createWriteHandler(unmarkFiledElsewhere),
  );
  router.post(
    `${ITEM_PATH}/disclosures`,
    requireClient,
    createWriteHandler(recordDisclosure),
  );
  router.post(
    `${ITEM_PATH}/payments`,
    requireClient,
    createWriteHandler(recordPayment),
  );
  router.delete(
    `${ITEM_PATH}/payments/:taxPaymentId`,
    requireClient,
    createWriteHandler((scope, _body, params) =>
      deletePayment(scope, params.taxPaymentId),
    ),
  );

  return router;
}
