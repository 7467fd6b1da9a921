import { Router } from 'express';
import { requireClient } from '../auth/guards.js';
import { listCases } from './queries.js';
import { getCaseDetail, startCompany, submitCase } from './service.js';

export function createCasesRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();

  router.post('/formations', requireClient, async (request, response) => {
    response
      .status(201)
      .json(await startCompany(dependencies, request.user, request.body));
  });

  router.get('/companies/:companyId/cases', async (request, response) => {
    response.json(await listCases(pool, request.company.id, request.query));
  });

  router.post(
    '/companies/:companyId/cases',
    requireClient,
    async (request, response) => {
      response
        .status(201)
        .json(await submitCase(dependencies, request.company.id, request.body));
    },
  );

  router.get(
    '/companies/:companyId/cases/:caseId',
    async (request, response) => {
      response.json(
        await getCaseDetail(pool, request.company.id, request.params.caseId),
      );
    },
  );

  return router;
}
