import { Router } from 'express';
import { requireClient } from '../auth/guards.js';
import { requireFound } from '../http/errors.js';
import { findCustomer, getCustomerBalance, listCustomers } from './queries.js';
import { createCustomer, deleteCustomer, editCustomer } from './service.js';

const LIST_PATH = '/companies/:companyId/customers';
const ITEM_PATH = `${LIST_PATH}/:customerId`;

export function createCustomersRouter(dependencies) {
  const { pool, clock } = dependencies;
  const router = Router();

  router.get(LIST_PATH, async ({ company, query }, response) => {
    response.json(await listCustomers(pool, company.id, query));
  });

  router.post(LIST_PATH, requireClient, async ({ company, body }, response) => {
    response
      .status(201)
      .json(await createCustomer(dependencies, company.id, body));
  });

  router.get(ITEM_PATH, async ({ company, params }, response) => {
    response.json(
      requireFound(
        await findCustomer(pool, company.id, params.customerId),
        'customer',
      ),
    );
  });

  router.get(`${ITEM_PATH}/balance`, async ({ company, params }, response) => {
    const customer = requireFound(
      await findCustomer(pool, company.id, params.customerId),
      'customer',
    );
    response.json(
      await getCustomerBalance(pool, customer.id, clock.getCurrentDate()),
    );
  });

  router.put(
    ITEM_PATH,
    requireClient,
    async ({ company, params, body }, response) => {
      response.json(
        await editCustomer(dependencies, company.id, params.customerId, body),
      );
    },
  );

  router.delete(
    ITEM_PATH,
    requireClient,
    async ({ company, params, query }, response) => {
      await deleteCustomer(
        dependencies,
        company.id,
        params.customerId,
        query.version,
      );
      response.status(204).end();
    },
  );

  return router;
}
