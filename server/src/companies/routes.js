import { Router } from 'express';
import { requireClient } from '../auth/guards.js';
import { listAccessibleCompanies } from './queries.js';
import { addExistingCompany, editCompany } from './service.js';

export function createCompaniesRouter(dependencies) {
  const router = Router();

  router.get('/companies', async (request, response) => {
    response.json(
      await listAccessibleCompanies(
        dependencies.pool,
        request.user.id,
        request.query,
      ),
    );
  });

  router.post('/companies', requireClient, async (request, response) => {
    response
      .status(201)
      .json(await addExistingCompany(dependencies, request.user, request.body));
  });

  router.get('/companies/:companyId', (request, response) => {
    response.json(request.company);
  });

  router.patch(
    '/companies/:companyId',
    requireClient,
    async (request, response) => {
      response.json(
        await editCompany(dependencies, request.company.id, request.body),
      );
    },
  );

  return router;
}
