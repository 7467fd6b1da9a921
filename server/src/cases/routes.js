import { Router } from 'express';
import { requireAdvisor, requireClient } from '../auth/guards.js';
import { getCaseDetail } from './detail.js';
import { updateFilingSnapshot } from './filingSnapshot.js';
import { listCases } from './queries.js';
import { startCompany, submitCase } from './service.js';
import { changeStage, setVisaStep } from './stages.js';

const LIST_PATH = '/companies/:companyId/cases';
const ITEM_PATH = `${LIST_PATH}/:caseId`;

const getTarget = ({ params, user }) => ({ ...params, user });

export function createCasesRouter(dependencies) {
  const { pool } = dependencies;
  const router = Router();

  router.post('/formations', requireClient, async (request, response) => {
    response
      .status(201)
      .json(await startCompany(dependencies, request.user, request.body));
  });

  router.get(LIST_PATH, async (request, response) => {
    response.json(await listCases(pool, request.company.id, request.query));
  });

  router.post(LIST_PATH, requireClient, async (request, response) => {
    response
      .status(201)
      .json(await submitCase(dependencies, request.company.id, request.body));
  });

  router.get(ITEM_PATH, async (request, response) => {
    response.json(
      await getCaseDetail(pool, request.company.id, request.params.caseId),
    );
  });

  router.post(`${ITEM_PATH}/stage`, async (request, response) => {
    response.json(
      await changeStage(dependencies, getTarget(request), request.body),
    );
  });

  router.post(
    `${ITEM_PATH}/steps`,
    requireAdvisor,
    async (request, response) => {
      response.json(
        await setVisaStep(dependencies, getTarget(request), request.body),
      );
    },
  );

  router.put(
    `${ITEM_PATH}/snapshot`,
    requireClient,
    async (request, response) => {
      response.json(
        await updateFilingSnapshot(
          dependencies,
          getTarget(request),
          request.body,
        ),
      );
    },
  );

  return router;
}
