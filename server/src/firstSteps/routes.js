import { Router } from 'express';
import { requireClient } from '../auth/guards.js';
import { dismissFirstSteps, listFirstSteps } from './service.js';

const PATH = '/companies/:companyId/first-steps';

export function createFirstStepsRouter(dependencies) {
  const router = Router();

  router.get(PATH, async ({ company }, response) => {
    response.json({
      items: company.hasDismissedFirstSteps
        ? []
        : await listFirstSteps(dependencies, company),
    });
  });

  router.delete(PATH, requireClient, async ({ company }, response) => {
    await dismissFirstSteps(dependencies, company.id);
    response.status(204).end();
  });

  return router;
}
