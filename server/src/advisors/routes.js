import { Router } from 'express';
import { requireAdvisor } from '../auth/guards.js';
import {
  countQueueCases,
  listAdvisors,
  listQueueCases,
  listUnassignedCompanies,
} from './queries.js';
import { claimCompany, handOverCompany } from './service.js';

export function createAdvisorsRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();

  router.get('/advisors', requireAdvisor, async (request, response) => {
    response.json(await listAdvisors(pool, request.query));
  });

  router.get('/advisor/cases', requireAdvisor, async (request, response) => {
    response.json(await listQueueCases(pool, request.user.id, request.query));
  });

  router.get(
    '/advisor/queue-counts',
    requireAdvisor,
    async (request, response) => {
      response.json(await countQueueCases(pool, request.user.id));
    },
  );

  router.get(
    '/advisor/unassigned-companies',
    requireAdvisor,
    async (request, response) => {
      response.json(await listUnassignedCompanies(pool, request.query));
    },
  );

  router.post('/advisor/claims', requireAdvisor, async (request, response) => {
    response.json(
      await claimCompany(dependencies, request.user, request.body.companyId),
    );
  });

  router.post(
    '/companies/:companyId/hand-over',
    requireAdvisor,
    async (request, response) => {
      await handOverCompany(
        dependencies,
        request.user,
        request.company.id,
        request.body.advisorId,
      );
      response.status(204).end();
    },
  );

  return router;
}
