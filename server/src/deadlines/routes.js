import { Router } from 'express';
import { listDeadlines } from './service.js';

export function createDeadlinesRouter(dependencies) {
  const router = Router();

  router.get(
    '/companies/:companyId/deadlines',
    async ({ company }, response) => {
      response.json({
        items: await listDeadlines(dependencies, company),
        nextCursor: null,
      });
    },
  );

  return router;
}
